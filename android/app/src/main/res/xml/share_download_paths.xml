<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides react-native-share's resource, whose FileProvider cannot read the app's files. -->
<paths>
    <files-path name="recordings" path="Recordings/" />
    <cache-path name="cache" path="/" />
</paths>
