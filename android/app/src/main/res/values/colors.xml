<resources>
    <color name="background">#F1F2F7</color>
    <color name="primary">#085CA7</color>
    <color name="launch_background">#085CA7</color>
    <color name="icon_background">#085CA7</color>
</resources>
