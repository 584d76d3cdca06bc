<!-- Replaces react-native-share's resource of the same name, which does not cover the takes directory. -->
<paths>
    <files-path name="takes" path="takes/" />
</paths>
