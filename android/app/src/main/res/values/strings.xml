<resources>
    <string name="app_name">Tallyvan</string>
</resources>
