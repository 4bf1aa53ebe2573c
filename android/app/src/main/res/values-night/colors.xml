<resources>
    <color name="accent">#9B96FF</color>
    <color name="background">#0F1218</color>
</resources>
