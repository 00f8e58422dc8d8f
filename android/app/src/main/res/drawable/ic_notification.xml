<!-- The paths of logo.xml, cropped for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-30" android:translateY="-30">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M52.8,38C47,33.8 39.5,33.2 33,35V57C39.5,55.2 47,55.8 52.8,60ZM37,39.4C41,38.9 45,39.4 49,41.2V43C45,41.2 41,40.7 37,41.2ZM37,44.4C41,43.9 45,44.4 49,46.2V48C45,46.2 41,45.7 37,46.2ZM37,49.4C41,48.9 45,49.4 49,51.2V53C45,51.2 41,50.7 37,51.2ZM55.2,38C61,33.8 68.5,33.2 75,35V57C68.5,55.2 61,55.8 55.2,60ZM71,39.4C67,38.9 63,39.4 59,41.2V43C63,41.2 67,40.7 71,41.2ZM71,44.4C67,43.9 63,44.4 59,46.2V48C63,46.2 67,45.7 71,46.2ZM71,49.4C67,48.9 63,49.4 59,51.2V53C63,51.2 67,50.7 71,51.2Z" />
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M35,63H73Q75,63 75,65V73Q75,75 73,75H35Q33,75 33,73V65Q33,63 35,63ZM49,67.4A1.6,1.6 0 0 0 49,70.6H59A1.6,1.6 0 0 0 59,67.4Z" />
    </group>
</vector>
