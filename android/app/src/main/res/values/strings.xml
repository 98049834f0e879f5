<resources>
    <string name="app_name">Manazil</string>
</resources>
