<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only the database of events and settings is backed up. -->
<!-- Android accepts a database subdirectory, but lint reports it as fatal, which fails a release build. -->
<full-backup-content xmlns:tools="http://schemas.android.com/tools" tools:ignore="FullBackupContent">
    <include domain="database" path="async-storage/databases/divo" />
</full-backup-content>
