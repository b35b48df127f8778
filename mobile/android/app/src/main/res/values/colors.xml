<?xml version="1.0" encoding="utf-8"?>
<!-- The values of packages/theme. -->
<resources>
    <color name="background">#F6F8FA</color>
    <color name="primary">#077A76</color>
    <color name="logo_ring">#04201F</color>
    <color name="banner_start">#0B3B3C</color>
    <color name="banner_end">#082226</color>
    <color name="banner_text">#F0FAF9</color>
    <color name="banner_text_secondary">#9CC6C4</color>
    <color name="banner_accent">#2CD3CB</color>
    <color name="banner_travel">#9DB8FF</color>
    <color name="banner_sun">#FBC365</color>
</resources>
