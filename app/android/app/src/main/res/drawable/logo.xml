<!-- Fits the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:name="bars"
        android:fillColor="@color/accent"
        android:pathData="M46.5,44.58L48.3,41.96L48.3,66.04L46.5,63.42ZM49.8,40.33L51.6,38.8L51.6,69.2L49.8,67.67ZM53.1,37.78L54,37.27L54.9,37.78L54.9,70.22L54,70.73L53.1,70.22ZM56.4,38.8L58.2,40.33L58.2,67.67L56.4,69.2ZM59.7,41.96L61.5,44.58L61.5,63.42L59.7,66.04Z" />
    <path
        android:name="circles"
        android:pathData="M26,54a19,19 0 1 0 38,0a19,19 0 1 0 -38,0ZM44,54a19,19 0 1 0 38,0a19,19 0 1 0 -38,0Z"
        android:strokeColor="@color/foreground"
        android:strokeWidth="1.3" />
</vector>
