<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/logo_tile" />
    <foreground android:drawable="@mipmap/ic_foreground" />
    <monochrome android:drawable="@mipmap/ic_monochrome" />
</adaptive-icon>
