<resources>
    <color name="background">#0E131A</color>
    <color name="primary">#7DBBF8</color>
    <color name="launch_background">#10304F</color>
</resources>
