rules_version = '2';

// Clients write only their own preferences and the `readAt` of their own notices. A collection
// without a `match` block is server-only.
//
// Each distinct document that a rule gets is one billed read. A request costs at most two: the
// caller's account, and either their runner profile or the task's details.
service cloud.firestore {
  match /databases/{database}/documents {
    // Another provider could let an outsider register a victim's address first.
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // An ID token stays valid for an hour after a suspension or an erasure.
    function getAccount() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getRunnerProfile() {
      return get(/databases/$(database)/documents/runnerProfiles/$(request.auth.uid)).data;
    }

    function getTaskDetails(taskId) {
      return get(/databases/$(database)/documents/taskDetails/$(taskId)).data;
    }

    function hasActiveRole(roles) {
      return isSignedIn()
        && request.auth.token.get('role', null) in roles
        && getAccount().role == request.auth.token.role
        && getAccount().state == 'active';
    }

    function isActiveUser() {
      return hasActiveRole(['advocate', 'runner', 'operator']);
    }

    function isOperator() {
      return hasActiveRole(['operator']);
    }

    // A suspended user keeps read access to their own account and money.
    function isOwnerOrOperator(userId) {
      return (isCaller(userId) && getAccount().state != 'erased') || isOperator();
    }

    function isTaskAdvocate(task) {
      return hasActiveRole(['advocate']) && task.advocateId == request.auth.uid;
    }

    function isTaskRunner(task) {
      return hasActiveRole(['runner']) && task.runnerId == request.auth.uid;
    }

    // Includes the runner of a cancelled task.
    function isTaskParty(task) {
      return isTaskAdvocate(task) || isTaskRunner(task);
    }

    function canReadCase(task) {
      return isTaskAdvocate(task)
        || (isTaskRunner(task)
          && task.status in ['accepted', 'on_the_way', 'at_court', 'submitted', 'done']);
    }

    // The limit is MAX_PAGE_SIZE in functions/domain/limits.js. It applies to count queries too.
    function isBounded() {
      return request.method == 'get' || request.query.limit <= 100;
    }

    // Accounts

    // An erased account holds no personal data. Its `state` tells the app to clear its cache.
    match /users/{userId} {
      allow get: if isCaller(userId);
      allow read: if isBounded() && isOperator();
    }

    match /preferences/{userId} {
      function isValidPreferences(data) {
        return data.keys().hasOnly(['language', 'newTaskAlerts'])
          && data.get('language', 'en') in ['en', 'hi']
          && data.get('newTaskAlerts', true) is bool;
      }

      allow read: if isBounded() && isOwnerOrOperator(userId);
      allow create, update: if isCaller(userId)
        && isValidPreferences(request.resource.data)
        && getAccount().state == 'active';
    }

    match /runnerProfiles/{userId} {
      allow read: if isBounded() && isOwnerOrOperator(userId);
    }

    match /verifications/{verificationId} {
      allow read: if isBounded() && isOwnerOrOperator(resource.data.userId);
    }

    match /notices/{noticeId} {
      allow read: if isBounded()
        && ((isCaller(resource.data.userId) && isActiveUser()) || isOperator());
      allow update: if isCaller(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
        && request.resource.data.readAt is int
        && isActiveUser();
    }

    // Tasks

    match /taskDetails/{taskId} {
      allow read: if isBounded() && (isOperator() || canReadCase(resource.data));
      // The app creates a draft's id, so it can listen before the draft exists.
      allow get: if resource == null && hasActiveRole(['advocate']);
    }

    match /tasks/{taskId} {
      function isInCallerFeed(task) {
        return hasActiveRole(['runner'])
          && task.status == 'posted'
          && task.court in getRunnerProfile().courts;
      }

      allow read: if isBounded() && (isOperator() || isInCallerFeed(resource.data));
      allow get: if isActiveUser() && isTaskParty(getTaskDetails(taskId));

      // An event holds the advocate's id, which is as private as their name.
      match /statusEvents/{eventId} {
        allow read: if isBounded() && isActiveUser()
          && (isOperator() || canReadCase(getTaskDetails(taskId)));
      }

      match /documents/{documentId} {
        allow read: if isBounded() && isActiveUser()
          && (isOperator() || canReadCase(getTaskDetails(taskId)));
      }

      match /receipts/{receiptId} {
        allow read: if isBounded() && isActiveUser()
          && (isOperator() || isTaskParty(getTaskDetails(taskId)));
      }

      match /messages/{messageId} {
        allow read: if isBounded() && isActiveUser()
          && (canReadCase(getTaskDetails(taskId))
            || (isOperator() && getTaskDetails(taskId).hasDispute == true));
      }
    }

    match /disputes/{disputeId} {
      allow read: if isBounded() && isActiveUser()
        && (isOperator() || request.auth.uid in resource.data.partyIds);
    }

    // Money

    match /feeQuotes/{taskId} {
      allow read: if isBounded() && isOwnerOrOperator(resource.data.advocateId);
      allow get: if resource == null && hasActiveRole(['advocate', 'operator']);
    }

    match /payments/{paymentId} {
      allow read: if isBounded() && isOwnerOrOperator(resource.data.advocateId);
    }

    match /refunds/{refundId} {
      allow read: if isBounded() && isOwnerOrOperator(resource.data.advocateId);
    }

    match /taxDocuments/{taxDocumentId} {
      allow read: if isBounded() && isOwnerOrOperator(resource.data.advocateId);
    }

    match /earnings/{taskId} {
      allow read: if isBounded() && isOwnerOrOperator(resource.data.runnerId);
      allow get: if resource == null && hasActiveRole(['runner', 'operator']);
    }

    match /adjustments/{adjustmentId} {
      allow read: if isBounded() && isOwnerOrOperator(resource.data.runnerId);
    }

    match /payouts/{payoutId} {
      allow read: if isBounded() && isOwnerOrOperator(resource.data.runnerId);
    }

    match /courtFeeClaims/{claimId} {
      allow read: if isBounded() && isOwnerOrOperator(resource.data.runnerId);
    }

    // Reference data

    match /courtCalendars/{court} {
      allow read: if isBounded() && isActiveUser();
    }

    match /serviceTypes/{code} {
      allow read: if isBounded() && isActiveUser();
    }

    match /config/fees {
      allow get: if isActiveUser();
    }

    // Operator records

    match /ledgerEntries/{entryId} {
      allow read: if isBounded() && isOperator();
    }

    match /auditLog/{entryId} {
      allow read: if isBounded() && isOperator();
    }

    match /systemStatus/{componentName} {
      allow read: if isBounded() && isOperator();
    }
  }
}
