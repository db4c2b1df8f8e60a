rules_version = '2';

// Only a document's owner writes it. Everything else, the roles `ownerUid` and `memberUids`
// included, is written by the functions. What is not allowed here is refused.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isListedIn(document) {
      return request.auth != null && request.auth.uid in document.data.memberUids;
    }

    // Rules cannot count characters as people do, so this allows 16 code units for each.
    function isName(value, characters) {
      return value is string && value.trim().size() > 0 && value.size() <= characters * 16;
    }

    match /users/{uid}/players/{playerId} {
      function isPlayer(data) {
        return data.keys().hasOnly(['id', 'name', 'position', 'createdAt', 'deleted', 'format'])
          && data.id == playerId
          && isName(data.name, 20)
          && data.position in ['back', 'front', 'either']
          && data.createdAt is int
          && data.deleted is bool
          && data.format == 1;
      }

      allow read, delete: if isUser(uid);
      allow create, update: if isUser(uid) && isPlayer(request.resource.data);
    }

    match /sessions/{key} {
      function isMember() {
        return isListedIn(get(/databases/$(database)/documents/sessions/$(key)));
      }

      // A missing session can be read, so that listeners see a deletion.
      allow get: if request.auth != null && resource == null;
      allow read: if isListedIn(resource);
      allow update: if isUser(resource.data.ownerUid)
        && resource.data.status == 'active'
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['name'])
        && isName(request.resource.data.name, 60);

      // A match lists the members at its last write. Listeners query by that list, because
      // isMember() is billed as one more read for every phone at every result.
      match /matches/{matchId} {
        allow read: if isListedIn(resource) || isMember();
      }

      match /pairs/{pairId} {
        allow read: if isMember();
      }
    }

    match /summaries/{key} {
      allow read: if isListedIn(resource);
    }
  }
}
