<resources>
    <string name="app_name">Bothways</string>
</resources>
