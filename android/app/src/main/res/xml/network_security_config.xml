<?xml version="1.0" encoding="utf-8"?>
<!-- Web sources and a pairing link's server may be plain http, at addresses that cannot be listed. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
        </trust-anchors>
    </base-config>
</network-security-config>
