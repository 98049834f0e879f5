<resources>
    <string name="app_name">منازل</string>
    <string name="event_channel_name">المناسبات الإسلامية</string>
    <string name="playback_channel_name">الأذان وصوتيات المسجد</string>
    <string name="rntp_temporary_channel_name">بدء تشغيل المشغّل</string>
</resources>
