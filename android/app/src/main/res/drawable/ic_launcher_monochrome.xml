<?xml version="1.0" encoding="utf-8"?>
<!-- The mark in one color, for themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="512"
        android:scaleX="0.64"
        android:scaleY="0.64">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M264,232 h496 a72,72 0 0 1 72,72 v232 a72,72 0 0 1 -72,72 h-496 a72,72 0 0 1 -72,-72 v-232 a72,72 0 0 1 72,-72 z M684,336 a44,44 0 1 0 88,0 a44,44 0 1 0 -88,0 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.45"
            android:pathData="M236,656 h96 a44,44 0 0 1 44,44 v48 a44,44 0 0 1 -44,44 h-96 a44,44 0 0 1 -44,-44 v-48 a44,44 0 0 1 44,-44 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M464,656 h96 a44,44 0 0 1 44,44 v48 a44,44 0 0 1 -44,44 h-96 a44,44 0 0 1 -44,-44 v-48 a44,44 0 0 1 44,-44 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.45"
            android:pathData="M692,656 h96 a44,44 0 0 1 44,44 v48 a44,44 0 0 1 -44,44 h-96 a44,44 0 0 1 -44,-44 v-48 a44,44 0 0 1 44,-44 z" />
    </group>
</vector>
