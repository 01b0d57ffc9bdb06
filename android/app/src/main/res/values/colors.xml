<resources>
    <color name="icon_background">#4F46E5</color>
    <color name="window_background">#F8FAFC</color>
    <color name="accent">#4F46E5</color>
</resources>
