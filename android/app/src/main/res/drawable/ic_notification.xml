<!-- The strokes of assets/icon.svg. The status bar uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group
        android:translateX="-12"
        android:translateY="-12">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M26.5,29 a3.5,3.5 0 0 1 7,0 V49.85 L26.5,52.71 Z M26.5,71 a3.5,3.5 0 0 0 7,0 V63.68 L26.5,66.55 Z M39.83,29 a3.5,3.5 0 0 1 7,0 V44.38 L39.83,47.25 Z M39.83,71 a3.5,3.5 0 0 0 7,0 V58.21 L39.83,61.08 Z M53.17,29 a3.5,3.5 0 0 1 7,0 V38.92 L53.17,41.79 Z M53.17,71 a3.5,3.5 0 0 0 7,0 V52.75 L53.17,55.62 Z M66.5,29 a3.5,3.5 0 0 1 7,0 V33.45 L66.5,36.32 Z M66.5,71 a3.5,3.5 0 0 0 7,0 V47.29 L66.5,50.15 Z" />
        <path
            android:pathData="M19.5,62.5 L80.5,37.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7.5" />
    </group>
</vector>
