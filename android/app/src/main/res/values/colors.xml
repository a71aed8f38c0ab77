<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The token "background" of src/theme. -->
    <color name="background">#F7FCFF</color>
</resources>
