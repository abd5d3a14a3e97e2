<resources>
    <!-- `background` and `primary` in src/theme/colors.ts. -->
    <color name="window_background">#F8FAFC</color>
    <color name="accent">#2563EB</color>
    <color name="mark_background">#2563EB</color>
</resources>
