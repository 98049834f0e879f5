<resources>
    <string name="app_name">Manazil</string>
    <string name="event_channel_name">Hari besar Islam</string>
    <string name="playback_channel_name">Azan dan audio masjid</string>
    <string name="rntp_temporary_channel_name">Memulai pemutar</string>
</resources>
