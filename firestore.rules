rules_version = '2';

// A user reads only their own documents. No client writes directly: the Cloud Functions write on the
// owner's verified token, so that validation and revisions cannot be bypassed and no client can give
// itself a role or an entitlement. Every path that is not matched here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      allow read: if isOwner();

      match /events/{eventId} {
        allow read: if isOwner();
      }
    }

    // A share is a role, and an invitation grants one. A follower reads through pullShares, never
    // directly, because the owner's event documents hold notes.
    match /shares/{shareId} {
      allow read, write: if false;
    }

    match /invitations/{codeHash} {
      allow read, write: if false;
    }
  }
}
