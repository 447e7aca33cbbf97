<resources>
    <string name="app_name">Sarsarti</string>
</resources>
