<resources>
    <string name="app_name">Takedeck</string>
</resources>
