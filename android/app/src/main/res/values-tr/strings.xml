<resources>
    <string name="app_name">Manazil</string>
    <string name="event_channel_name">Dinî günler</string>
    <string name="playback_channel_name">Ezan ve cami yayınları</string>
    <string name="rntp_temporary_channel_name">Oynatıcının başlatılması</string>
</resources>
