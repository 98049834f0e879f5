<resources>
    <string name="app_name">منازل</string>
    <string name="event_channel_name">اسلامی ایام</string>
    <string name="playback_channel_name">اذان اور مسجد کی آڈیو</string>
    <string name="rntp_temporary_channel_name">پلیئر کا آغاز</string>
</resources>
