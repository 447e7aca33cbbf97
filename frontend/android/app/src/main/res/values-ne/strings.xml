<resources>
    <string name="app_name">सरसर्ती</string>
</resources>
