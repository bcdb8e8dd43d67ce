rules_version = '2';

// Clients reach files only through signed URLs that the functions issue, which bypass these rules.
service firebase.storage {
  match /b/{bucket}/o {
    match /{object=**} {
      allow read, write: if false;
    }
  }
}
