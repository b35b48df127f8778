rules_version = '2';

// Anything that no rule allows is denied, including every collection that only the functions use.
// The limits repeat packages/domain/src/limits.ts; test/rules checks that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isOwner(jobId) {
      let job = get(/databases/$(database)/documents/jobs/$(jobId)).data;
      return isUser(job.ownerId) && !job.deleted;
    }

    function isMember(jobId) {
      return request.auth != null
        && exists(/databases/$(database)/documents/jobs/$(jobId)/crew/$(request.auth.uid));
    }

    // The schemas count code points, and `size()` counts an emoji as two UTF-16 units.
    function isText(value, minimumLength, maximumLength) {
      return value is string && value.size() >= minimumLength && (value.size() <= maximumLength
        || value.replace('[\\x{10000}-\\x{10FFFF}]', '_').size() <= maximumLength);
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isId(value) {
      return value is string && value.matches('^[\\w-]{1,128}$');
    }

    // From 1970 to 2200.
    function isInstant(value) {
      return isInteger(value, 0, 7258118400000);
    }

    function isPosition(latitude, longitude) {
      return (latitude == null && longitude == null)
        || (latitude is number && latitude >= -90 && latitude <= 90
          && longitude is number && longitude >= -180 && longitude <= 180);
    }

    // Fails, and so denies, when `date` is not a real YYYY-MM-DD date.
    function parseDate(date) {
      let parts = date.split('-');
      return timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
    }

    function isDateRange(startDate, endDate) {
      return startDate.matches('^\\d{4}-\\d{2}-\\d{2}$') && endDate.matches('^\\d{4}-\\d{2}-\\d{2}$')
        && startDate <= endDate
        && parseDate(endDate) - parseDate(startDate) < duration.value(31, 'd');
    }

    // The last write wins. An equal value admits a replay, and the upper bound keeps a wrong clock
    // from locking the document.
    function isLatestWrite() {
      let updatedAt = request.resource.data.updatedAt;
      return isInteger(updatedAt, 0, request.time.toMillis() + 60000)
        && (resource == null || updatedAt >= resource.data.updatedAt);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields.concat(['updatedAt']));
    }

    // A create holds no other field. An update may keep a field that a later release added.
    function writesOnly(id, fields) {
      return request.resource.data.id == id && (resource == null
        ? request.resource.data.keys().hasOnly(fields.concat(['id', 'updatedAt']))
        : changesOnly(fields));
    }

    match /users/{uid} {
      function isValidUser(user) {
        return changesOnly(['displayName', 'profession', 'defaultLeadMin', 'alarmStyle', 'isReminderMailEnabled'])
          && isText(user.displayName, 0, 80)
          && isText(user.profession, 0, 80)
          && isInteger(user.defaultLeadMin, 0, 240)
          && user.alarmStyle in ['sound', 'vibrate']
          && user.isReminderMailEnabled is bool;
      }

      // An ID token outlives its deleted account by up to an hour, and must leave nothing behind.
      function isExistingUser() {
        return isUser(uid) && exists(/databases/$(database)/documents/users/$(uid));
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid) && isLatestWrite() && isValidUser(request.resource.data);

      match /notes/{noteId} {
        function isValidNote(note) {
          return writesOnly(noteId, ['jobId', 'authorId', 'text', 'capturedAt', 'shiftedWithDay', 'shiftMinutes', 'source', 'deleted'])
            && isId(noteId)
            && isId(note.jobId)
            && note.authorId == uid
            && isText(note.text, 0, 5000)
            && isInstant(note.capturedAt)
            && (resource == null || note.capturedAt == resource.data.capturedAt)
            && note.shiftedWithDay is bool
            && isInteger(note.shiftMinutes, -1440, 1440)
            && note.source in ['voice', 'typed']
            && note.deleted is bool;
        }

        allow read: if isUser(uid);
        allow create, update: if isExistingUser() && isLatestWrite() && isValidNote(request.resource.data);
      }

      match /alarmOverrides/{itemId} {
        function isValidOverride(override) {
          return writesOnly(itemId, ['jobId', 'leadMin', 'isOff'])
            && isId(itemId)
            && isId(override.jobId)
            && (override.leadMin == null || isInteger(override.leadMin, 0, 240))
            && override.isOff is bool;
        }

        allow read: if isUser(uid);
        allow create, update: if isExistingUser() && isLatestWrite() && isValidOverride(request.resource.data);
      }

      match /{collection}/{documentId} {
        allow read: if isUser(uid) && collection in ['purchases', 'uploads', 'formerJobs'];
      }
    }

    match /jobs/{jobId} {
      function isValidJob(job) {
        return changesOnly(['title', 'startDate', 'endDate', 'timeZone', 'venueAddress', 'venueLat', 'venueLng',
            'isVenueApproximate', 'isWedding', 'shiftMinutes', 'itemShiftMinutes', 'hasPlaceholderDate'])
          && isText(job.title, 1, 200)
          && isDateRange(job.startDate, job.endDate)
          && job.get('hasPlaceholderDate', false) in [false, resource.data.get('hasPlaceholderDate', false)]
          && isText(job.timeZone, 1, 64)
          && isText(job.venueAddress, 0, 300)
          && isPosition(job.venueLat, job.venueLng)
          && job.isVenueApproximate is bool
          && job.isWedding is bool
          && isInteger(job.shiftMinutes, -1440, 1440)
          && job.itemShiftMinutes is map && job.itemShiftMinutes.size() <= 2000;
      }

      allow get: if isUser(resource.data.ownerId) || isMember(jobId);
      allow list: if request.auth != null && request.auth.uid in resource.data.memberIds;
      allow update: if isUser(resource.data.ownerId) && !resource.data.deleted
        && isLatestWrite() && isValidJob(request.resource.data);

      match /private/clientDetails {
        function isValidClientDetails(details) {
          return changesOnly(['clientName', 'clientContactNote', 'isClientReminderEnabled', 'clientReminderAt', 'preEventNotes'])
            && isText(details.clientName, 0, 80)
            && isText(details.clientContactNote, 0, 5000)
            && details.isClientReminderEnabled is bool
            && (details.clientReminderAt == null || isInstant(details.clientReminderAt))
            && isText(details.preEventNotes, 0, 5000);
        }

        allow get: if isOwner(jobId);
        allow update: if isOwner(jobId) && isLatestWrite() && isValidClientDetails(request.resource.data);
      }

      match /items/{itemId} {
        function isValidItem(item) {
          return writesOnly(itemId, ['jobId', 'title', 'originalStart', 'originalEnd', 'dayOffset', 'location', 'lat', 'lng',
              'locationStatus', 'driveMinutes', 'alarmLeadMin', 'isFixed', 'notes', 'sortKey', 'source', 'deleted'])
            && isId(itemId)
            && item.jobId == jobId
            && isText(item.title, 1, 200)
            && (item.originalStart == null || isInstant(item.originalStart))
            && (item.originalEnd == null || isInstant(item.originalEnd))
            && isInteger(item.dayOffset, -31, 31)
            && (item.location == null || isText(item.location, 0, 300))
            && isPosition(item.lat, item.lng)
            && item.locationStatus in ['unresolved', 'atVenue', 'exact', 'approximate']
            && (item.driveMinutes == null || isInteger(item.driveMinutes, 0, 1440))
            && (item.alarmLeadMin == null || isInteger(item.alarmLeadMin, 0, 240))
            && item.isFixed is bool
            && isText(item.notes, 0, 5000)
            && item.sortKey is int
            && item.source in ['manual', 'upload']
            && item.deleted is bool;
        }

        allow read: if isOwner(jobId) || isMember(jobId);
        allow create, update: if isOwner(jobId) && isLatestWrite() && isValidItem(request.resource.data);
      }

      match /checklistEntries/{entryId} {
        function isValidEntry(entry) {
          return writesOnly(entryId, ['itemId', 'text', 'done', 'sortKey', 'deleted'])
            && isId(entryId)
            && isId(entry.itemId)
            && isText(entry.text, 1, 200)
            && entry.done is bool
            && entry.sortKey is int
            && entry.deleted is bool;
        }

        allow read: if isOwner(jobId) || isMember(jobId);
        allow create, update: if isOwner(jobId) && isLatestWrite() && isValidEntry(request.resource.data);
      }

      match /crew/{uid} {
        allow read: if isOwner(jobId) || isMember(jobId);
      }

      match /crewSyncStates/{uid} {
        function isValidSyncState(state) {
          return writesOnly(uid, ['tickedEntryIds', 'scheduleHash', 'syncedAt'])
            && state.tickedEntryIds is list && state.tickedEntryIds.size() <= 5000
            && isText(state.scheduleHash, 0, 64)
            && isInstant(state.syncedAt);
        }

        allow read: if isOwner(jobId) || isMember(jobId);
        allow create, update: if isUser(uid) && isMember(jobId)
          && isLatestWrite() && isValidSyncState(request.resource.data);
      }
    }
  }
}
