<resources>
    <string name="app_name">Daysworth</string>
</resources>
