<?xml version="1.0" encoding="utf-8"?>
<paths>
    <!-- The directory of src/Native/fileStore.js. -->
    <files-path name="stored" path="stored/" />
</paths>
