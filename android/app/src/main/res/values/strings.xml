<resources>
    <string name="app_name">Dyeline</string>
</resources>
