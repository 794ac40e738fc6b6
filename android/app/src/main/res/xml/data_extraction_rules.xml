<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only the database of events and settings is backed up. -->
<!-- Android accepts a database subdirectory, but lint reports it as fatal, which fails a release build. -->
<data-extraction-rules xmlns:tools="http://schemas.android.com/tools" tools:ignore="FullBackupContent">
    <cloud-backup>
        <include domain="database" path="async-storage/databases/divo" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/databases/divo" />
    </device-transfer>
</data-extraction-rules>
