<resources>
    <color name="navy">#1f3a89</color>
</resources>
