<resources>
    <string name="app_name">Brewslip</string>
</resources>
