<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#061215</color>
    <color name="primary">#2CD3CB</color>
</resources>
