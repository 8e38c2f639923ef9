rules_version = '2';

// Clients write two things: a teacher's own agenda entry, and `read` on one's own inbox item.
// Everything else, roles and money included, is written by the server, which these rules do not bind.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function me() {
      return stored('users', request.auth.uid);
    }

    // A token outlives a dismissal by up to an hour, so a right needs the claim and the live account.
    function isMember() {
      return request.auth != null
        && request.auth.token.get('active', false) == true
        && me().active == true
        && request.auth.token.auth_time >= me().valid_after;
    }

    function holds(role) {
      return isMember() && role in request.auth.token.roles && role in me().roles;
    }

    function isStaff() {
      return holds('staff');
    }

    function worksAtSchool() {
      return holds('teacher') || isStaff();
    }

    function isUser(uid) {
      return isMember() && request.auth.uid == uid;
    }

    function isFamilyOf(studentId) {
      return isMember() && studentId in me().student_ids;
    }

    function teaches(classId) {
      return holds('teacher') && classId in me().class_ids;
    }

    // Lets a family learn that a record does not exist yet. Such ids end or begin with the student's id.
    function isMissingForFamily(id) {
      return resource == null && isMember() && id.split('_').hasAny(me().student_ids);
    }

    function familyReads(id) {
      return isMissingForFamily(id) || isFamilyOf(resource.data.student_id);
    }

    // An inactive user still reads their own account, so the app can tell "deactivated" from "not authorized".
    match /users/{id} { allow read: if (request.auth != null && request.auth.uid == id && resource != null) || isStaff(); }

    // Everyone at the school
    match /school/{id} { allow read: if isMember(); }
    match /classes/{id} { allow read: if isMember(); }
    match /sessions/{id} { allow read: if isMember(); }
    match /events/{id} { allow read: if isMember(); }
    match /assessments/{id} { allow read: if isMember(); }
    match /assignments/{id} { allow read: if isMember(); }
    match /clubs/{id} { allow read: if isMember(); }
    match /club_achievements/{id} { allow read: if isMember(); }
    match /memorization_materials/{id} { allow read: if isMember(); }
    match /memorization_targets/{id} { allow read: if isMember(); }

    // The student's family, teachers and staff
    match /students/{id} { allow read: if worksAtSchool() || isFamilyOf(resource.data.id); }
    match /student_attendance/{id} { allow read: if worksAtSchool() || familyReads(id); }
    match /attendance_months/{id} { allow read: if worksAtSchool() || familyReads(id); }
    match /discipline_entries/{id} { allow read: if worksAtSchool() || familyReads(id); }
    match /discipline_totals/{id} { allow read: if worksAtSchool() || familyReads(id); }
    match /memorization_logs/{id} { allow read: if worksAtSchool() || familyReads(id); }
    match /memorization_progress/{id} { allow read: if worksAtSchool() || familyReads(id); }
    match /club_members/{id} { allow read: if worksAtSchool() || familyReads(id); }
    match /club_requests/{id} { allow read: if worksAtSchool() || familyReads(id); }
    match /club_attendance/{id} { allow read: if worksAtSchool() || familyReads(id); }
    match /club_results/{id} { allow read: if worksAtSchool() || familyReads(id); }

    // The student's family, the class's teachers and staff
    match /grades/{id} { allow read: if isStaff() || familyReads(id) || teaches(resource.data.class_id); }
    match /submissions/{id} { allow read: if isStaff() || familyReads(id) || teaches(resource.data.class_id); }

    // The student's family and staff
    match /bills/{id} { allow read: if isStaff() || isFamilyOf(resource.data.student_id); }
    match /documents/{id} { allow read: if isStaff() || isFamilyOf(resource.data.owner_student_id); }
    match /payment_proofs/{id} { allow read: if isStaff() || isUser(resource.data.uploaded_by); }

    // By audience
    match /announcements/{id} {
      allow read: if isStaff()
        || (isMember() && (resource == null || resource.data.audience_keys.hasAny(me().audience_keys)));
    }
    match /club_meetings/{id} {
      allow read: if worksAtSchool() || (isMember() && ('club:' + resource.data.club_id) in me().audience_keys);
    }

    // Teachers and staff
    match /attendance_sheets/{id} { allow read: if worksAtSchool(); }
    match /attendance_registers/{id} { allow read: if worksAtSchool(); }
    match /circles/{id} { allow read: if worksAtSchool(); }
    match /club_rosters/{id} { allow read: if worksAtSchool(); }
    match /club_registers/{id} { allow read: if worksAtSchool(); }
    match /club_result_drafts/{id} { allow read: if worksAtSchool(); }
    match /teacher_attendance/{id} { allow read: if isStaff() || isUser(resource.data.teacher_id); }

    // Staff
    match /audit_entries/{id} { allow read: if isStaff(); }
    match /letter_templates/{id} { allow read: if isStaff(); }
    match /runs/{id} { allow read: if isStaff(); }
    match /slip_prints/{id} { allow read: if isStaff(); }

    // The server alone
    match /counters/{id} { allow read: if false; }
    match /import_parts/{id} { allow read: if false; }
    match /login_ids/{id} { allow read: if false; }
    match /media_files/{id} { allow read: if false; }

    match /notifications/{id} {
      allow read: if isUser(resource.data.user_id);
      allow update: if isUser(resource.data.user_id)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /agenda_entries/{id} {
      function entry() {
        return request.resource.data;
      }

      function lessonFields() {
        return ['teacher_id', 'teacher_name', 'class_id', 'class_name', 'subject', 'start', 'end'];
      }

      function agreesWith(other, fields) {
        return entry().diff(other).unchangedKeys().hasAll(fields);
      }

      function isText(value, most) {
        return value is string && value.size() <= most;
      }

      function photoBelongs(index) {
        return entry().photo_urls.size() <= index
          || entry().photo_urls[index].matches('agenda_entries/' + id + '/[\\w-]{1,128}/[\\w-]{1,120}[.](jpg|png)');
      }

      function isWellFormed() {
        let sent = entry();
        return sent.keys().hasOnly(lessonFields().concat([
            'id', 'session_id', 'date', 'taught_at', 'topic', 'material', 'notes', 'photo_urls', 'status',
            'updated_at', 'revision', 'base_revision', 'draft_id', 'corrected_by_name'
          ]))
          && sent.id == id && id == sent.session_id + '_' + sent.date
          && sent.taught_at == sent.date + 'T' + sent.start
          && isText(sent.topic, 200) && sent.topic.trim() != ''
          && isText(sent.material, 5000) && isText(sent.notes, 2000)
          && sent.photo_urls is list && sent.photo_urls.size() <= 5
          && photoBelongs(0) && photoBelongs(1) && photoBelongs(2) && photoBelongs(3) && photoBelongs(4)
          && sent.status == 'submitted' && sent.corrected_by_name == null
          && sent.updated_at.matches('[12][0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3])(:[0-5][0-9]){2}[.][0-9]{3}Z')
          && isText(sent.draft_id, 64)
          && sent.base_revision is int && sent.revision is int
          && sent.base_revision < sent.revision && sent.revision < 1000000;
      }

      function isByOwner() {
        return holds('teacher') && !me().must_change_password && entry().teacher_id == request.auth.uid;
      }

      // The lesson is on the timetable that day, and the day has begun at the school.
      function tookPlace(lesson, date) {
        let day = timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10]));
        let hoursAhead = {'WIB': 7, 'WITA': 8, 'WIT': 9}[stored('school', 'main').zone];
        return date.matches('\\d{4}-\\d\\d-\\d\\d')
          && day.dayOfWeek() == lesson.weekday
          && lesson.from <= date && (lesson.to == null || date <= lesson.to)
          && day <= request.time + duration.value(hoursAhead, 'h');
      }

      // A draft may also replace what it sent itself, since that reply may have been lost.
      function follows(before) {
        return entry().revision > before.revision
          && (entry().base_revision == before.revision || entry().draft_id == before.draft_id);
      }

      allow read: if worksAtSchool();
      allow create: if isByOwner() && isWellFormed() && entry().base_revision == 0
        && agreesWith(stored('sessions', entry().session_id), lessonFields())
        && tookPlace(stored('sessions', entry().session_id), entry().date);
      allow update: if isByOwner() && isWellFormed()
        && agreesWith(resource.data, lessonFields().concat(['session_id', 'date']))
        && (entry() == resource.data || follows(resource.data));
    }
  }
}
