<resources>
    <string name="app_name">Vanbook</string>
</resources>
