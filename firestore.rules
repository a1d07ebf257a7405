rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // The fields of each collection, as declared in core/records. The sync counter (`revision`)
    // is absent on purpose: only the functions set it.
    function getFieldsByCollection() {
      return {
        'profiles': ['native_lang', 'target_lang', 'level', 'default_formality', 'tts_rate',
          'reminder_time', 'streak', 'last_active'],
        'conversations': ['lang', 'formality', 'topic', 'title', 'source_item_id',
          'last_message_at', 'created_at'],
        'messages': ['conversation_id', 'role', 'text', 'text_tokens', 'formality', 'audio_url',
          'verdict', 'correction', 'correction_tokens', 'fixes', 'correct_pattern_keys',
          'translation', 'status', 'created_at'],
        'grammarPatterns': ['lang', 'key', 'label', 'correct', 'wrong', 'last_seen', 'example'],
        'libraryItems': ['kind', 'title', 'lang', 'status', 'failure_code', 'progress',
          'last_opened_at', 'created_at', 'file_key', 'page_count', 'current_page', 'theme',
          'font_size', 'vertical', 'show_readings', 'mark_saved_words', 'source_url', 'playback',
          'duration_ms', 'position_ms'],
        'transcriptCues': ['item_id', 'start_ms', 'end_ms', 'text', 'tokens'],
        'textPages': ['item_id', 'page_no', 'text', 'tokens'],
        'bookmarks': ['item_id', 'page_no', 'note', 'created_at'],
        'words': ['lang', 'term', 'translation', 'definition', 'base_form', 'reading',
          'grammar_note', 'example', 'source_item_id', 'source_position',
          'source_conversation_id', 'box', 'score', 'starred', 'due_at', 'reviews', 'lapses',
          'created_at'],
        'exerciseSets': ['lang', 'source_kind', 'source_id', 'types', 'items', 'created_at'],
        'exerciseAttempts': ['set_id', 'correct', 'total', 'misses', 'finished_at']
      };
    }

    // ID tokens outlive account deletion and session revocation by up to an hour.
    function isSessionValid(account) {
      return !account.get('deleted', false)
        && request.auth.token.auth_time >= account.get('min_auth_time', 0);
    }

    function isOwner(userId) {
      let accountPath = /databases/$(database)/documents/accounts/$(userId);
      return request.auth != null
        && request.auth.uid == userId
        && (!exists(accountPath) || isSessionValid(get(accountPath).data));
    }

    match /users/{userId}/{collection}/{id} {
      function canAccess() {
        return collection in getFieldsByCollection() && isOwner(userId);
      }

      function isValidWrite(writtenFields) {
        let commonFields = ['id', 'user_id', 'updated_at', 'deleted', 'field_times'];
        return request.resource.data.user_id == userId
          && request.resource.data.get('id', id) == id
          && writtenFields.hasOnly(getFieldsByCollection()[collection].concat(commonFields));
      }

      allow read, delete: if canAccess();
      allow create: if canAccess() && isValidWrite(request.resource.data.keys());
      allow update: if canAccess()
        && isValidWrite(request.resource.data.diff(resource.data).affectedKeys());
    }

    match /entitlements/{userId} {
      allow read: if isOwner(userId);
    }
  }
}
