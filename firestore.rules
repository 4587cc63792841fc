rules_version = '2';

// A client writes only documents that it owns: its device tokens, the readAt of its notifications
// and the deletion of its push messages. Cloud Functions write everything else. A path with no
// match, such as the sign-in tokens and the membership lookup, is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    match /orgs/{orgId} {
      function getCallerId() {
        return request.auth.token.memberId;
      }

      function getCaller() {
        return get(/databases/$(database)/documents/orgs/$(orgId)/members/$(getCallerId())).data;
      }

      function hasOrganisationClaim() {
        return request.auth != null && request.auth.token.get('orgId', null) == orgId;
      }

      // Custom claims survive every token refresh, so they count only while the member document agrees.
      function matchesClaims(member) {
        return member.status == 'active'
          && member.userId == request.auth.uid
          && member.appRole == request.auth.token.appRole;
      }

      function isMember() {
        return hasOrganisationClaim() && matchesClaims(getCaller());
      }

      function isSupervisorOrManager() {
        return isMember() && request.auth.token.appRole in ['supervisor', 'manager'];
      }

      function isManager() {
        return isMember() && request.auth.token.appRole == 'manager';
      }

      function supervisesDepartment(departmentId) {
        return isSupervisorOrManager() && departmentId in getCaller().departmentIds;
      }

      function isOwner(document) {
        return isMember() && document.data.memberId == getCallerId();
      }

      // Lets a member distinguish a deleted document from a forbidden one, and repeat a delete.
      function isMissingDocument() {
        return isMember() && resource == null;
      }

      allow get: if isMember();

      match /sites/{siteId} {
        allow read: if isMember();
      }

      match /departments/{departmentId} {
        allow read: if isMember();
      }

      match /constraints/{constraintsId} {
        allow read: if isMember();
      }

      match /departmentClosures/{closureId} {
        allow read: if isMember();
      }

      match /members/{memberId} {
        // Readable with outdated claims: the app learns here of a new role, a removal or a
        // deleted organisation.
        function isOwnMemberDocument() {
          return hasOrganisationClaim()
            && memberId == getCallerId()
            && (resource == null || resource.data.userId == request.auth.uid);
        }

        allow get: if isOwnMemberDocument();
        allow read: if isSupervisorOrManager();
      }

      match /availability/{availabilityId} {
        allow read: if isSupervisorOrManager() || isOwner(resource);
      }

      match /skills/{skillId} {
        allow read: if isSupervisorOrManager();
      }

      match /teams/{teamId} {
        allow read: if isSupervisorOrManager();
      }

      match /templates/{templateId} {
        allow read: if isSupervisorOrManager();
      }

      match /templateRuns/{templateRunId} {
        allow read: if isSupervisorOrManager();
      }

      match /autoFillRuns/{memberId} {
        allow get: if isSupervisorOrManager() && memberId == getCallerId();
      }

      match /shifts/{shiftId} {
        function isVisibleToWorker(shift) {
          return shift.status != 'draft'
            && (shift.departmentId in getCaller().departmentIds || getCallerId() in shift.memberIds);
        }

        allow get: if isMissingDocument();
        allow read: if isSupervisorOrManager() || (isMember() && isVisibleToWorker(resource.data));
      }

      match /assignments/{assignmentId} {
        allow read: if isManager() || supervisesDepartment(resource.data.departmentId);
      }

      match /requests/{requestId} {
        // The type condition keeps a leave request, with its reason, from every colleague.
        function isNamedAsCover() {
          return isMember()
            && resource.data.type == 'cover'
            && resource.data.coverMemberId == getCallerId();
        }

        function isDepartmentSupervisor() {
          return isSupervisorOrManager()
            && resource.data.departmentIds.hasAny(getCaller().departmentIds);
        }

        allow get: if isMissingDocument();
        allow read: if isManager()
          || isOwner(resource)
          || isNamedAsCover()
          || isDepartmentSupervisor();
      }

      match /auditEntries/{auditEntryId} {
        allow read: if isManager() || supervisesDepartment(resource.data.departmentId);
      }

      match /notifications/{notificationId} {
        function isReadAtUpdate() {
          return request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
            && request.resource.data.readAt is timestamp;
        }

        allow read: if isOwner(resource);
        allow update: if isOwner(resource) && isReadAtUpdate();
      }

      match /deviceTokens/{deviceTokenId} {
        function isValidDeviceToken(data) {
          let leadMinutes = data.get('reminderLeadMinutes', 60);
          return data.keys().hasOnly(['memberId', 'token', 'platform', 'reminderLeadMinutes'])
            && data.token == deviceTokenId
            && data.platform in ['ios', 'android', 'web']
            && leadMinutes is int && leadMinutes >= 15 && leadMinutes <= 1440;
        }

        allow read: if isOwner(resource);
        allow create: if isOwner(request.resource) && isValidDeviceToken(request.resource.data);
        allow update: if isOwner(resource)
          && isOwner(request.resource)
          && isValidDeviceToken(request.resource.data);
        allow delete: if isMissingDocument() || isOwner(resource);
      }

      match /pushMessages/{pushMessageId} {
        allow read: if isOwner(resource);
        allow delete: if isMissingDocument() || isOwner(resource);
      }
    }
  }
}
