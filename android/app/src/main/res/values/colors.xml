<resources>
    <color name="accent">#4F46E5</color>
    <color name="background">#F5F6FA</color>
</resources>
