<resources>
    <color name="window_background">#0F172A</color>
    <color name="accent">#60A5FA</color>
</resources>
