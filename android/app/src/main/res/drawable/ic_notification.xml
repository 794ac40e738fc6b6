<?xml version="1.0" encoding="utf-8"?>
<!-- The lamp as a silhouette. Android uses only the alpha channel of a notification or themed icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="200"
    android:viewportHeight="200">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M104,8 c-3,17 7,27 16,40 c6,8 10,17 10,28 c0,18 -13,30 -30,30 s-30,-12 -30,-29 c0,-15 8,-25 15,-35 c7,-9 10,-23 19,-34 z M101,56 c-6,11 -13,16 -13,26 c0,7 5,12 12,12 s12,-5 12,-13 c0,-10 -10,-15 -11,-25 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M46,116 h108 c-4,7 -5,12 -6,20 c-2,20 -15,34 -35,38 c2,6 8,7 15,8 a5,5 0 0 1 0,10 h-56 a5,5 0 0 1 0,-10 c7,-1 13,-2 15,-8 c-20,-4 -33,-18 -35,-38 c-1,-8 -2,-13 -6,-20 z" />
</vector>
