<resources>
    <string name="app_name">Sangu</string>
</resources>
