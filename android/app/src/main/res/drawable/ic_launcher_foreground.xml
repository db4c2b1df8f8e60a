<!-- The drawing in assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M37 30h34v48H37zM31 54h46"
        android:strokeColor="#FFCC00"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <path
        android:fillColor="#FFCC00"
        android:pathData="M42.5 45a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0M56.5 39a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M42.5 69a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0M56.5 63a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0" />
</vector>
