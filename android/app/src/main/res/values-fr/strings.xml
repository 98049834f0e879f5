<resources>
    <string name="app_name">Manazil</string>
    <string name="event_channel_name">Événements islamiques</string>
    <string name="playback_channel_name">Adhan et audio de la mosquée</string>
    <string name="rntp_temporary_channel_name">Démarrage du lecteur</string>
</resources>
