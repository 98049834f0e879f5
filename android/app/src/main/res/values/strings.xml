<resources>
    <string name="app_name">Manazil</string>
    <string name="event_channel_name">Islamic events</string>
    <!-- These two override the channel names of react-native-track-player. -->
    <string name="playback_channel_name">Adhan and mosque audio</string>
    <string name="rntp_temporary_channel_name">Player start-up</string>
</resources>
