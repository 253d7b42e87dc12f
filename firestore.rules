rules_version = '2';

// Whatever is not allowed here is denied: every delete, every client write to a server-written
// collection, and all direct access to the media documents. See docs/security.md.
service cloud.firestore {
  match /databases/{database}/documents {

    // Access. An ID token outlives a change, so `active`, `role` and `subscriptionActive` are
    // read from documents.

    function getCallerCompanyId() {
      return request.auth.token.companyId;
    }

    function getCallerUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getCallerCompany() {
      return get(/databases/$(database)/documents/companies/$(getCallerCompanyId())).data;
    }

    function isMember(companyId) {
      return request.auth != null
        && companyId == getCallerCompanyId()
        && getCallerUser().companyId == getCallerCompanyId();
    }

    function isActiveMember(companyId) {
      return isMember(companyId) && getCallerUser().active && getCallerCompany().subscriptionActive;
    }

    function isManager(companyId) {
      return isActiveMember(companyId) && getCallerUser().role == 'manager';
    }

    function isAuthorOrManager(data) {
      return isActiveMember(data.companyId)
        && (getCallerUser().role == 'manager' || data.userId == request.auth.uid);
    }

    // After a refused write, the outbox reads the document to learn whether it is already stored.
    function canGetMissingDocument() {
      return resource == null && request.auth != null && isActiveMember(getCallerCompanyId());
    }

    // Field validation. The limits are those of the schemas in src/domain.

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    // The schemas and regular expressions count code points. size() counts UTF-16 code units.
    function isText(value, maxLength) {
      return value is string && value.matches('(?s).{0,' + string(maxLength) + '}');
    }

    // The character class excludes what JavaScript's trim() removes.
    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.matches('(?s).*[^\\s\\p{Z}\\x{000B}\\x{FEFF}].*');
    }

    function hasOptionalText(data, fieldName, maxLength) {
      let value = data.get(fieldName, null);
      return value == null || isText(value, maxLength);
    }

    function hasOptionalPrice(data, fieldName) {
      let value = data.get(fieldName, null);
      return value == null || (value is number && value >= 0 && value <= 1000000);
    }

    function isValidNewRecord(recordId, fieldNames) {
      let data = request.resource.data;
      let commonFieldNames = ['id', 'companyId', 'active', 'createdBy', 'updatedAt', 'serverUpdatedAt'];
      return data.keys().hasOnly(commonFieldNames.concat(fieldNames))
        && isDocumentId(recordId)
        && !isImportedId(recordId)
        && data.get('id', recordId) == recordId
        && data.createdBy == request.auth.uid
        && hasValidRecordState(data);
    }

    // Last write wins. `updatedAt` has no upper bound, because a phone's clock can be wrong.
    function isValidRecordEdit(fieldNames) {
      return changesOnly(fieldNames.concat(['active', 'updatedAt', 'serverUpdatedAt']))
        && hasValidRecordState(request.resource.data)
        && request.resource.data.updatedAt >= resource.data.updatedAt;
    }

    function hasValidRecordState(data) {
      return data.active is bool
        && data.updatedAt is timestamp
        && data.serverUpdatedAt == request.time;
    }

    // The import derives these ids from names, so clients can neither occupy nor probe them.
    function isImportedId(value) {
      return value.matches('import-.*');
    }

    function isDocumentId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    match /companies/{companyId} {
      function hasValidProfile(data) {
        return isRequiredText(data.name, 120)
          && hasOptionalText(data, 'address', 300)
          && data.get('currency', 'EUR').matches('[A-Z]{3}')
          && hasOptionalPrice(data, 'hourlyRate');
      }

      allow get: if isMember(companyId);
      allow update: if isManager(companyId)
        && changesOnly(['name', 'address', 'currency', 'hourlyRate'])
        && hasValidProfile(request.resource.data);
    }

    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
      allow read: if isManager(resource.data.companyId);
    }

    match /customers/{customerId} {
      function listCustomerFields() {
        return ['name', 'customerNumber', 'street', 'postcode', 'city', 'contactName', 'contactPhone'];
      }

      function hasValidCustomerFields(data) {
        return isRequiredText(data.name, 120)
          && hasOptionalText(data, 'customerNumber', 40)
          && hasOptionalText(data, 'street', 120)
          && hasOptionalText(data, 'postcode', 20)
          && hasOptionalText(data, 'city', 120)
          && hasOptionalText(data, 'contactName', 120)
          && hasOptionalText(data, 'contactPhone', 40);
      }

      allow get: if canGetMissingDocument() && !isImportedId(customerId);
      allow read: if isActiveMember(resource.data.companyId);
      allow create: if isActiveMember(request.resource.data.companyId)
        && isValidNewRecord(customerId, listCustomerFields())
        && hasValidCustomerFields(request.resource.data);
      allow update: if isManager(resource.data.companyId)
        && isValidRecordEdit(listCustomerFields())
        && hasValidCustomerFields(request.resource.data);
    }

    match /machines/{machineId} {
      function listMachineFields() {
        return ['serial', 'model', 'location', 'visitIntervalDays', 'assignedUserId'];
      }

      function hasValidMachineFields(data) {
        let intervalDays = data.get('visitIntervalDays', null);
        return hasOptionalText(data, 'serial', 120)
          && hasOptionalText(data, 'model', 120)
          && hasOptionalText(data, 'location', 120)
          && hasOptionalText(data, 'assignedUserId', 200)
          && (intervalDays == null || (intervalDays is int && intervalDays >= 1 && intervalDays <= 730));
      }

      // The id derives from `qrCode`, which makes the code unique within the company.
      function isValidNewMachine(data) {
        let emptyVisitFields = {
          'openingCounter': null,
          'lastCounter': null,
          'lastVisitAt': null,
          'lastVisit': null,
          'averageVisitIntervalDays': null,
          'unitsSoldPerDay': null
        };
        let fieldNames = listMachineFields().concat(['qrCode', 'customerId']).concat(emptyVisitFields.keys());
        return isValidNewRecord(machineId, fieldNames)
          && data.diff(emptyVisitFields).changedKeys().size() == 0
          && isDocumentId(data.customerId)
          && isRequiredText(data.qrCode, 500)
          && machineId == data.companyId + '_' + hashing.sha256(data.qrCode).toHexString().lower();
      }

      allow get: if canGetMissingDocument();
      allow read: if isActiveMember(resource.data.companyId);
      allow create: if isActiveMember(request.resource.data.companyId)
        && isValidNewMachine(request.resource.data)
        && hasValidMachineFields(request.resource.data);
      allow update: if isManager(resource.data.companyId)
        && isValidRecordEdit(listMachineFields())
        && hasValidMachineFields(request.resource.data);
    }

    match /articles/{articleId} {
      function listArticleFields() {
        return ['name', 'articleNumber', 'unit', 'price'];
      }

      function hasValidArticleFields(data) {
        return isRequiredText(data.name, 120)
          && hasOptionalText(data, 'articleNumber', 40)
          && isRequiredText(data.unit, 20)
          && hasOptionalPrice(data, 'price');
      }

      allow get: if canGetMissingDocument() && !isImportedId(articleId);
      allow read: if isActiveMember(resource.data.companyId);
      allow create: if isManager(request.resource.data.companyId)
        && isValidNewRecord(articleId, listArticleFields())
        && hasValidArticleFields(request.resource.data);
      allow update: if isManager(resource.data.companyId)
        && isValidRecordEdit(listArticleFields())
        && hasValidArticleFields(request.resource.data);
    }

    match /activityTypes/{activityTypeId} {
      allow get: if canGetMissingDocument() && !isImportedId(activityTypeId);
      allow read: if isActiveMember(resource.data.companyId);
      allow create: if isManager(request.resource.data.companyId)
        && isValidNewRecord(activityTypeId, ['label'])
        && isRequiredText(request.resource.data.label, 60);
      allow update: if isManager(resource.data.companyId)
        && isValidRecordEdit(['label'])
        && isRequiredText(request.resource.data.label, 60);
    }

    match /reports/{reportId} {
      // A refusal would block the upload of a signed report, so verifyReport checks the content.
      function isValidNewReport(data) {
        return isDocumentId(reportId)
          && data.id == reportId
          && data.userId == request.auth.uid
          && data.status == 'synced'
          && data.serverCreatedAt == request.time
          && data.startAt is timestamp
          && data.endAt is timestamp
          && data.deviceCreatedAt is timestamp
          && data.customerId is string
          && data.machineId is string
          && data.contentHash is string;
      }

      allow get: if canGetMissingDocument();
      allow read: if isAuthorOrManager(resource.data);
      allow create: if isActiveMember(request.resource.data.companyId)
        && isValidNewReport(request.resource.data);
    }

    match /reportSummaries/{reportId} {
      allow get: if canGetMissingDocument();
      allow read: if isAuthorOrManager(resource.data);
    }

    match /weeklySummaries/{weeklySummaryId} {
      allow read: if isAuthorOrManager(resource.data);
    }

    match /billingStatements/{statementId} {
      allow read: if isManager(resource.data.companyId);
    }

    match /auditEntries/{entryId} {
      allow read: if isManager(resource.data.companyId);
    }
  }
}
