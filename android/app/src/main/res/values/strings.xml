<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Takedeck</string>
    <string name="on_air_title">On air</string>
    <string name="on_air_text">Your outputs are running. Tap to return to the show.</string>
</resources>
