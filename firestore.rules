rules_version = '2';

// A path without a matching rule is the server's alone.
service cloud.firestore {
  match /databases/{database}/documents {
    // --- Helpers: callers ---

    function isSignedIn() {
      return request.auth != null;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // A token outlives its account or its revoked session by up to an hour.
    function isLiveUser() {
      return isSignedIn()
        && request.auth.token.get('auth_time', 0) >= getCaller().get('minAuthTimeS', 0);
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId && isLiveUser();
    }

    // For ids of the form `{userId}_…`. Only the id is checked, so that a refusal does not reveal
    // whether another user's document exists.
    function hasCallerIdPrefix(documentId) {
      return isUser(documentId.split('_')[0]);
    }

    function isCurator() {
      return isLiveUser()
        && request.auth.token.get('role', 'user') == 'curator'
        && getCaller().role == 'curator';
    }

    function getVenue(venueId) {
      return get(/databases/$(database)/documents/venues/$(venueId)).data;
    }

    function isVenueOwner(venueId) {
      return isLiveUser()
        && request.auth.token.get('role', 'user') in ['owner', 'curator']
        && request.auth.uid in getVenue(venueId).ownerIds;
    }

    // --- Helpers: values ---

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isNonBlankText(value, maxLength) {
      return isText(value, 1, maxLength) && value.trim() != '';
    }

    // Firestore reserves ids that start with underscores.
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-][A-Za-z0-9_-]{0,199}');
    }

    // An id that the device chose. It becomes a part of other ids, which must still pass isId.
    function isClientId(documentId) {
      return documentId.matches('[A-Za-z0-9-][A-Za-z0-9_-]{0,99}');
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isListOf(value, allowedValues) {
      return value is list && value.size() <= allowedValues.size() && value.hasOnly(allowedValues);
    }

    function isIdList(value, maxCount) {
      return value is list && value.size() <= maxCount
        && value.join(',').matches('[A-Za-z0-9_,-]*') && value.join(',').size() <= maxCount * 64;
    }

    function getBrewMethods() {
      return 'espresso v60 aeropress chemex kalita clever frenchPress mokaPot batchBrew coldBrew siphon cezve'.split(' ');
    }

    // --- Helpers: writes ---

    function getNewData() {
      return request.resource.data;
    }

    // The write queue adds these two fields to each write.
    function hasWriteMetadata() {
      return isId(getNewData().writeId) && getNewData().updatedAt == request.time;
    }

    function hasExactFields(fields) {
      return hasWriteMetadata()
        && getNewData().keys().toSet() == fields.concat(['writeId', 'updatedAt']).toSet();
    }

    function changesOnlyFields(fields) {
      return hasWriteMetadata()
        && getNewData().diff(resource.data).affectedKeys().hasOnly(fields.concat(['writeId', 'updatedAt']));
    }

    function isMissingOrOwnDocument() {
      return isLiveUser() && (resource == null || resource.data.userId == request.auth.uid);
    }

    // A deletion in a private synced collection.
    function isOwnTombstone() {
      return hasExactFields(['userId', 'isTombstone'])
        && getNewData().isTombstone == true
        && isUser(getNewData().userId);
    }

    // --- Helpers: posting pauses ---

    function isPausedFor(causePattern) {
      let pausePath = /databases/$(database)/documents/postingPauses/$(request.auth.uid);
      return exists(pausePath)
        && get(pausePath).data.cause.matches(causePattern)
        && get(pausePath).data.endsAt > request.time;
    }

    // --- Users ---

    function isValidNotificationSettings(settings) {
      return settings.keys().toSet() == ['threadReplies', 'venuePosts', 'wantAlerts', 'decisions'].toSet()
        && settings.values().hasOnly([true, false]);
    }

    function hasValidPreferences(user) {
      return isText(user.displayName, 1, 50) && user.displayName.trim() != ''
        && user.language in ['en', 'pl', 'de', 'cs', 'uk', 'ja', 'fr', 'es', 'it', 'pt', 'nl', 'sk',
          'hu', 'sv', 'nb', 'da']
        && user.timeZone.matches('[A-Za-z0-9_/+:-]{1,64}')
        && isListOf(user.gear, ['v60', 'aeropress', 'frenchPress', 'espressoMachine', 'mokaPot', 'chemex',
          'kalitaWave', 'origami', 'cleverDripper', 'harioSwitch', 'filterMachine', 'leverEspresso',
          'coldBrewJar', 'siphon', 'cezve'])
        && (user.grinder == null || isText(user.grinder, 1, 100))
        && user.tasteProfileOn is bool
        && isValidNotificationSettings(user.notificationSettings)
        && (user.guidelinesAcceptedAt == null || user.guidelinesAcceptedAt is timestamp);
    }

    match /users/{userId} {
      allow get: if isSignedIn() && request.auth.uid == userId && (resource == null || isLiveUser());
      allow update: if isUser(userId)
        && changesOnlyFields(['displayName', 'language', 'timeZone', 'gear', 'grinder', 'tasteProfileOn',
          'notificationSettings', 'guidelinesAcceptedAt'])
        && hasValidPreferences(getNewData());
    }

    // --- Venues ---

    function isIntervalOrAbsent(hours, index) {
      return index >= hours.size() || isOpeningInterval(hours[index]);
    }

    function isOpeningInterval(interval) {
      return interval.size() == 3 && interval.weekday is int
        && (string(interval.weekday) + ' ' + interval.opensAt + ' ' + interval.closesAt)
          .matches('[1-7]( ([01][0-9]|2[0-3]):[0-5][0-9]){2}');
    }

    // Rules have no loops.
    function isOpeningHours(hours) {
      return hours is list && hours.size() <= 14
        && isIntervalOrAbsent(hours, 0) && isIntervalOrAbsent(hours, 1) && isIntervalOrAbsent(hours, 2)
        && isIntervalOrAbsent(hours, 3) && isIntervalOrAbsent(hours, 4) && isIntervalOrAbsent(hours, 5)
        && isIntervalOrAbsent(hours, 6) && isIntervalOrAbsent(hours, 7) && isIntervalOrAbsent(hours, 8)
        && isIntervalOrAbsent(hours, 9) && isIntervalOrAbsent(hours, 10) && isIntervalOrAbsent(hours, 11)
        && isIntervalOrAbsent(hours, 12) && isIntervalOrAbsent(hours, 13);
    }

    function isVenueAttributes(value) {
      return value.size() == 3 && value.work is bool && value.dog is bool && value.outdoor is bool;
    }

    function isVenueWebsite(value) {
      return value == null || (value.size() <= 200
        && value.matches('https?://[^\\s/?#@:.]+([.][^\\s/?#@:.]+)+(:[0-9]+)?([/?#]\\S*)?'));
    }

    function isVenuePhone(value) {
      return value == null || value.matches('[-+ ()./0-9]{5,30}');
    }

    match /venues/{venueId} {
      function isStampMark(mark) {
        return mark == null || (mark.size() == 2
          && mark.ink.matches('cherry|cobalt|forest|ochre|plum|teal|rust|indigo|rose|espresso')
          && mark.emblem.matches('cup|bean|flame|leaf|lamp|sun|moon|star|heart|mountain|bicycle|cat'));
      }

      function hasValidDetails(venue) {
        return isNonBlankText(venue.name, 100) && isNonBlankText(venue.address, 200)
          && isVenueAttributes(venue.attributes)
          && isListOf(venue.brewMethods, getBrewMethods())
          && isOpeningHours(venue.openingHours)
          && isVenueWebsite(venue.website) && isVenuePhone(venue.phone)
          && isStampMark(venue.stampMark);
      }

      allow get: if resource == null;
      allow read: if resource.data.status == 'vetted'
        || isUser(resource.data.userId)
        || (isLiveUser() && request.auth.uid in resource.data.ownerIds)
        || isCurator();
      allow update: if isVenueOwner(venueId)
        && changesOnlyFields(['name', 'address', 'attributes', 'brewMethods', 'openingHours', 'website',
          'phone', 'stampMark'])
        && hasValidDetails(getNewData());
    }

    match /venueAreas/{areaId} {
      allow read: if true;
    }

    match /venueCities/{indexId} {
      allow read: if true;
    }

    match /barItems/{barItemId} {
      function isValidBarItem(item) {
        return hasExactFields(['venueId', 'beanId', 'method', 'sinceAt', 'active'])
          && isId(item.beanId) && item.method in getBrewMethods()
          && barItemId == [item.venueId, item.beanId, item.method].join('_')
          && item.sinceAt is timestamp && item.sinceAt <= request.time
          && item.active is bool
          && (!item.active || 'name' in get(/databases/$(database)/documents/beans/$(item.beanId)).data);
      }

      allow read: if true;
      allow create, update: if isVenueOwner(getNewData().venueId)
        && (resource == null || resource.data.venueId == getNewData().venueId)
        && isValidBarItem(getNewData());
      allow delete: if (resource == null && isLiveUser()) || isVenueOwner(resource.data.venueId);
    }

    match /venueEdits/{editId} {
      function isValidChange(edit) {
        return (edit.field == 'name' && isNonBlankText(edit.value, 100))
          || (edit.field == 'address' && isNonBlankText(edit.value, 200))
          || (edit.field == 'attributes' && isVenueAttributes(edit.value))
          || (edit.field == 'brewMethods' && isListOf(edit.value, getBrewMethods()))
          || (edit.field == 'openingHours' && isOpeningHours(edit.value))
          || (edit.field == 'website' && isVenueWebsite(edit.value))
          || (edit.field == 'phone' && isVenuePhone(edit.value))
          || (edit.field == 'position' && edit.value.size() == 2
            && isNumberBetween(edit.value.lat, -90, 90) && isNumberBetween(edit.value.lon, -180, 180))
          || (edit.field == 'isClosed' && edit.value == true);
      }

      function isValidEdit(edit) {
        return hasExactFields(['venueId', 'venueName', 'userId', 'field', 'value', 'status',
            'rejectionReason', 'createdAt'])
          && edit.status == 'pending' && edit.rejectionReason == null && edit.createdAt == request.time
          && isId(edit.venueId) && getVenue(edit.venueId).status == 'vetted'
          && isNonBlankText(edit.venueName, 100)
          && isValidChange(edit);
      }

      allow get: if isMissingOrOwnDocument();
      allow read: if isUser(resource.data.userId) || isCurator();
      allow create: if isClientId(editId) && isUser(getNewData().userId) && isValidEdit(getNewData());
    }

    // --- Venue ownership ---

    match /ownerClaims/{claimId} {
      function isValidClaim(claim) {
        return hasExactFields(['userId', 'venueId', 'claimantName', 'contact', 'message', 'status', 'reason', 'createdAt'])
          && isUser(claim.userId)
          && isId(claim.venueId)
          && claimId == claim.userId + '_' + claim.venueId
          && getVenue(claim.venueId).status == 'vetted'
          && isNonBlankText(claim.claimantName, 50)
          && isNonBlankText(claim.contact, 100)
          && isNonBlankText(claim.message, 2000)
          && claim.status == 'pending'
          && claim.reason == null
          && claim.createdAt == request.time;
      }

      allow get: if hasCallerIdPrefix(claimId);
      allow read: if isCurator();
      allow create: if isValidClaim(getNewData());
      allow update: if resource.data.status in ['rejected', 'revoked']
        && getNewData().writeId != resource.data.get('writeId', null)
        && isValidClaim(getNewData());
    }

    match /venueSecrets/{venueId} {
      allow get: if isVenueOwner(venueId);
    }

    // --- Events ---

    match /events/{eventId} {
      function hasValidDetails(event) {
        return event.kind in ['cupping', 'workshop', 'festival']
          && isNonBlankText(event.title, 100) && isText(event.description, 0, 2000)
          && event.startsAt is timestamp && event.endsAt is timestamp
          && event.endsAt > event.startsAt && event.endsAt - event.startsAt <= duration.value(31, 'd')
          && (event.status == 'cancelled'
            || (event.status == 'scheduled' && getVenue(event.venueId).status == 'vetted'));
      }

      function isAtVenue(event, venue) {
        return event.locationName == venue.name && event.lat == venue.lat && event.lon == venue.lon
          && event.city == venue.city && event.timeZone == venue.timeZone;
      }

      allow read: if true;
      allow create: if isClientId(eventId) && isVenueOwner(getNewData().venueId)
        && hasExactFields(['kind', 'title', 'description', 'startsAt', 'endsAt', 'status', 'venueId',
          'locationName', 'lat', 'lon', 'city', 'timeZone', 'interestedCount'])
        && getNewData().interestedCount == 0
        && isAtVenue(getNewData(), getVenue(getNewData().venueId))
        && hasValidDetails(getNewData());
      allow update: if isVenueOwner(resource.data.venueId)
        && changesOnlyFields(['kind', 'title', 'description', 'startsAt', 'endsAt', 'status'])
        && hasValidDetails(getNewData());
    }

    match /eventAreas/{areaId} {
      allow read: if true;
    }

    match /eventInterests/{interestId} {
      function isValidInterest(interest) {
        return hasExactFields(['userId', 'eventId', 'createdAt'])
          && isId(interest.eventId) && interestId == interest.userId + '_' + interest.eventId
          && interest.createdAt == request.time
          && exists(/databases/$(database)/documents/events/$(interest.eventId));
      }

      allow get, delete: if hasCallerIdPrefix(interestId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if isUser(getNewData().userId) && isValidInterest(getNewData());
    }

    // --- Beans, matching and Want alerts ---

    function isBeanOrigin(value) {
      return value in ['blend',
        'AO', 'AU', 'BI', 'BO', 'BR', 'CD', 'CF', 'CG', 'CI', 'CM', 'CN', 'CO', 'CR', 'CU', 'CV',
        'DO', 'EC', 'ES', 'ET', 'GA', 'GH', 'GN', 'GT', 'HN', 'HT', 'ID', 'IN', 'JM', 'JP', 'KE',
        'KH', 'LA', 'LK', 'LR', 'MG', 'MM', 'MW', 'MX', 'MY', 'MZ', 'NG', 'NI', 'NP', 'PA', 'PE',
        'PG', 'PH', 'PR', 'PY', 'RE', 'RW', 'SA', 'SH', 'SL', 'SS', 'ST', 'SV', 'TG', 'TH', 'TL',
        'TT', 'TW', 'TZ', 'UG', 'US', 'VE', 'VN', 'VU', 'YE', 'ZM', 'ZW'];
    }

    function isBeanProcess(value) {
      return value in ['washed', 'natural', 'honey', 'anaerobic', 'other'];
    }

    function isRoastLevel(value) {
      return value in ['light', 'medium', 'dark'];
    }

    // The app ignores a note that its version of the flavor wheel lacks.
    function isFlavorNoteList(value, maxCount) {
      return isIdList(value, maxCount) && value.toSet().size() == value.size();
    }

    function hasValidTasteAttributes(data) {
      return isIntegerBetween(data.acidity, 1, 5)
        && isIntegerBetween(data.body, 1, 5)
        && isIntegerBetween(data.sweetness, 1, 5);
    }

    // The id allows one document per user and bean.
    function hasValidUserBeanFields(documentId) {
      return isUser(getNewData().userId)
        && isId(getNewData().beanId)
        && documentId == request.auth.uid + '_' + getNewData().beanId
        && getNewData().createdAt == request.time;
    }

    match /beans/{beanId} {
      function isValidBean(bean) {
        return hasExactFields(['name', 'roasterId', 'roasterName', 'ownerVenueId', 'origin', 'process',
            'roast', 'acidity', 'body', 'sweetness', 'notes', 'glossaryTermIds'])
          && isNonBlankText(bean.name, 100)
          && isNonBlankText(bean.roasterName, 100)
          && bean.roasterId in [null, bean.ownerVenueId]
          && isBeanOrigin(bean.origin)
          && isBeanProcess(bean.process)
          && isRoastLevel(bean.roast)
          && hasValidTasteAttributes(bean)
          && isFlavorNoteList(bean.notes, 8)
          && isIdList(bean.glossaryTermIds, 20);
      }

      // A tombstone keeps `ownerVenueId`, so only the same venue can reuse the id.
      function isBeanTombstone() {
        return hasExactFields(['ownerVenueId', 'isTombstone']) && getNewData().isTombstone == true;
      }

      allow read: if true;
      allow create: if isClientId(beanId) && isVenueOwner(getNewData().ownerVenueId) && isValidBean(getNewData());
      allow update: if isVenueOwner(resource.data.ownerVenueId)
        && getNewData().ownerVenueId == resource.data.ownerVenueId
        && (isBeanTombstone() || isValidBean(getNewData()));
    }

    match /personalBeans/{beanId} {
      function isValidPersonalBean(bean) {
        return hasExactFields(['userId', 'name', 'roasterName', 'origin', 'process', 'roast', 'notes'])
          && isUser(bean.userId)
          && isNonBlankText(bean.name, 100)
          && (bean.roasterName == null || isNonBlankText(bean.roasterName, 100))
          && (bean.origin == null || isBeanOrigin(bean.origin))
          && (bean.process == null || isBeanProcess(bean.process))
          && (bean.roast == null || isRoastLevel(bean.roast))
          && isFlavorNoteList(bean.notes, 8);
      }

      allow get: if isMissingOrOwnDocument();
      allow list: if isUser(resource.data.userId);
      allow create, update: if isMissingOrOwnDocument() && isValidPersonalBean(getNewData());
    }

    match /tasteProfiles/{userId} {
      function isValidTasteProfile(profile) {
        return hasExactFields(['userId', 'acidity', 'body', 'sweetness', 'roast', 'methods',
            'excludedNotes', 'favoriteNotes'])
          && profile.userId == userId
          && hasValidTasteAttributes(profile)
          && isRoastLevel(profile.roast)
          && isListOf(profile.methods, getBrewMethods())
          && isFlavorNoteList(profile.excludedNotes, 200)
          && isFlavorNoteList(profile.favoriteNotes, 200);
      }

      allow get: if isUser(userId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if isUser(userId) && isValidTasteProfile(getNewData());
    }

    match /beanRatings/{ratingId} {
      function isValidRating() {
        return hasExactFields(['userId', 'beanId', 'score', 'createdAt'])
          && hasValidUserBeanFields(ratingId)
          && isIntegerBetween(getNewData().score, 1, 5);
      }

      allow get: if hasCallerIdPrefix(ratingId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if hasCallerIdPrefix(ratingId) && (isOwnTombstone() || isValidRating());
    }

    match /wanted/{wantId} {
      function isValidWantedBean() {
        return hasExactFields(['userId', 'beanId', 'radiusKm', 'createdAt'])
          && hasValidUserBeanFields(wantId)
          && isIntegerBetween(getNewData().radiusKm, 1, 50);
      }

      allow get: if hasCallerIdPrefix(wantId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if hasCallerIdPrefix(wantId) && (isOwnTombstone() || isValidWantedBean());
    }

    match /wantLocations/{userId} {
      function isRoundedDegrees(value, max) {
        return isNumberBetween(value, -max, max)
          && math.abs(value * 100.0 - math.round(value * 100.0)) < 0.000001;
      }

      allow get, delete: if isUser(userId);
      allow create, update: if isUser(userId)
        && hasExactFields(['userId', 'lat', 'lon'])
        && getNewData().userId == userId
        && isRoundedDegrees(getNewData().lat, 90)
        && isRoundedDegrees(getNewData().lon, 180);
    }

    // --- Journal ---

    // Time zones span UTC-12 to UTC+14, which bounds the instants that share a local date.
    function hasValidBrewTime(entry) {
      let dateParts = entry.localDate.split('-');
      let utcMidnight = timestamp.date(int(dateParts[0]), int(dateParts[1]), int(dateParts[2]));
      return entry.localDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && entry.localTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && entry.brewedAt >= utcMidnight - duration.value(14, 'h')
        && entry.brewedAt < utcMidnight + duration.value(36, 'h')
        && entry.brewedAt <= request.time + duration.value(1, 'd');
    }

    function isValidBrewEntry(entry) {
      return hasExactFields(['userId', 'beanId', 'beanName', 'recipeId', 'recipeTitle', 'method', 'grinder',
          'grindSetting', 'doseG', 'yieldG', 'timeS', 'waterTemperatureC', 'rating', 'notes', 'brewedAt',
          'localDate', 'localTime', 'createdAt'])
        && isUser(entry.userId)
        && (entry.beanId == null || isId(entry.beanId))
        && (entry.beanName == null || isText(entry.beanName, 1, 100))
        && (entry.recipeId == null || isId(entry.recipeId))
        && (entry.recipeTitle == null || isText(entry.recipeTitle, 1, 100))
        && entry.method in getBrewMethods()
        && (entry.grinder == null || isText(entry.grinder, 1, 100))
        && isText(entry.grindSetting, 0, 30)
        && isNumberBetween(entry.doseG, 0.1, 1000)
        && isNumberBetween(entry.yieldG, 1, 20000)
        && (entry.timeS == null || isIntegerBetween(entry.timeS, 1, 86400))
        && (entry.waterTemperatureC == null || isNumberBetween(entry.waterTemperatureC, 0, 100))
        && isIntegerBetween(entry.rating, 1, 5)
        && isText(entry.notes, 0, 2000)
        && entry.createdAt is timestamp
        && hasValidBrewTime(entry);
    }

    match /brewEntries/{entryId} {
      allow get: if isMissingOrOwnDocument();
      allow list: if isUser(resource.data.userId);
      allow create, update: if isClientId(entryId) && isMissingOrOwnDocument()
        && (isOwnTombstone() || isValidBrewEntry(getNewData()));
    }

    // --- Recipes ---

    // A request may evaluate 1,000 expressions and 30 steps use two thirds of them,
    // so these functions match patterns where other collections compare values.

    // Three fields: 0 to 86,400 whole seconds, null or 1 to 20,000 g, and 1 to 300 characters.
    // The negation and lower() fail for a value of the wrong type.
    function isStep(step) {
      return [step.size(), -step.seconds, step.waterTargetG, step.text.lower()].join(' ').matches(
        '3 (0|-([1-7]?[0-9]{1,4}|8[0-5][0-9]{3}|86[0-3][0-9]{2}|86400)) (null|(1[0-9]{4}|[1-9][0-9]{0,3})([.][0-9]+)?|20000) (?s).{1,300}');
    }

    // Rules have no loop: the list is repeated until each of the 30 indexes exists.
    function isRecipeStepList(steps) {
      let twice = steps.concat(steps);
      let sixTimes = twice.concat(twice).concat(twice);
      let all = sixTimes.concat(sixTimes).concat(sixTimes).concat(sixTimes).concat(sixTimes);
      return steps.size() <= 30
        && isStep(all[0]) && isStep(all[1]) && isStep(all[2]) && isStep(all[3]) && isStep(all[4])
        && isStep(all[5]) && isStep(all[6]) && isStep(all[7]) && isStep(all[8]) && isStep(all[9])
        && isStep(all[10]) && isStep(all[11]) && isStep(all[12]) && isStep(all[13]) && isStep(all[14])
        && isStep(all[15]) && isStep(all[16]) && isStep(all[17]) && isStep(all[18]) && isStep(all[19])
        && isStep(all[20]) && isStep(all[21]) && isStep(all[22]) && isStep(all[23]) && isStep(all[24])
        && isStep(all[25]) && isStep(all[26]) && isStep(all[27]) && isStep(all[28]) && isStep(all[29]);
    }

    function getRecipeContentFields() {
      return 'title description method gear grinder grindSize grindSetting doseG waterG waterTemperatureC steps tasteTags visibility'.split(' ');
    }

    function hasValidRecipeContent(recipe) {
      return recipe.title.matches('(?s)\\S.{0,99}')
        && recipe.description is string && recipe.description.size() <= 2000
        && recipe.method in getBrewMethods()
        && recipe.gear.size() <= 15 && recipe.gear.hasOnly(
          'v60 aeropress frenchPress espressoMachine mokaPot chemex kalitaWave origami cleverDripper harioSwitch filterMachine leverEspresso coldBrewJar siphon cezve'.split(' '))
        && (recipe.grinder == null || recipe.grinder.matches('(?s).{1,100}'))
        && recipe.grindSize in [null, 'extraFine', 'fine', 'mediumFine', 'medium', 'mediumCoarse', 'coarse']
        && recipe.grindSetting.matches('(?s).{0,30}')
        && recipe.doseG >= 0.1 && recipe.doseG <= 1000
        && recipe.waterG >= 1 && recipe.waterG <= 20000
        && (recipe.waterTemperatureC == null || (recipe.waterTemperatureC >= 0 && recipe.waterTemperatureC <= 100))
        && recipe.tasteTags.size() <= 9 && recipe.tasteTags.hasOnly(
          'bright balanced mellow sweet delicate fullBodied lightRoast mediumRoast darkRoast'.split(' '))
        && (recipe.visibility == 'private' || (recipe.visibility.matches('friends|public') && !isPausedFor('curator')))
        && isRecipeStepList(recipe.steps);
    }

    function hasValidRecipeAuthor(recipe) {
      return recipe.authorId == request.auth.uid
        && (recipe.venueId == null
          ? isLiveUser() && recipe.authorType == 'community' && recipe.authorName == getCaller().displayName
          : isVenueOwner(recipe.venueId) && recipe.authorType == 'roaster'
            && recipe.authorName == getVenue(recipe.venueId).name);
    }

    function isValidNewRecipe(recipe) {
      return hasValidRecipeAuthor(recipe)
        && hasExactFields(getRecipeContentFields().concat('authorId authorName authorType venueId createdAt'.split(' ')))
        && recipe.createdAt == request.time
        && hasValidRecipeContent(recipe);
    }

    function isCallersFriend(userId) {
      return isLiveUser()
        && userId in get(/databases/$(database)/documents/friendLists/$(request.auth.uid)).data.friendIds;
    }

    function canReadRecipe(recipe) {
      return recipe.visibility == 'public'
        || isUser(recipe.authorId)
        || (recipe.visibility == 'friends' && isCallersFriend(recipe.authorId));
    }

    match /recipes/{recipeId} {
      allow read: if canReadRecipe(resource.data);
      allow create: if isClientId(recipeId) && isValidNewRecipe(request.resource.data);
      // A recipe that a curator has hidden is frozen, so that its author cannot publish it again.
      allow update: if resource.data.authorId == request.auth.uid
        && !('visibilityBeforeHiding' in resource.data)
        && (resource.data.venueId == null ? isLiveUser() : isVenueOwner(resource.data.venueId))
        && changesOnlyFields(getRecipeContentFields())
        && hasValidRecipeContent(getNewData());
      allow delete: if isLiveUser() && (resource == null || resource.data.authorId == request.auth.uid);
    }

    // --- Dial-in ---

    function isValidDialIn(attempt) {
      return hasExactFields(['userId', 'beanId', 'doseG', 'yieldG', 'timeS', 'taste', 'grindSetting',
          'suggestion', 'brewEntryId', 'createdAt'])
        && isUser(attempt.userId)
        && (attempt.beanId == null || isId(attempt.beanId))
        && isNumberBetween(attempt.doseG, 0.1, 1000)
        && isNumberBetween(attempt.yieldG, 1, 20000)
        && isIntegerBetween(attempt.timeS, 1, 600)
        && attempt.taste in ['sour', 'balanced', 'bitter']
        && isText(attempt.grindSetting, 0, 30)
        && attempt.suggestion in ['increaseYield', 'decreaseYield', 'grindFiner', 'grindCoarser', 'noChange']
        && (attempt.brewEntryId == null || isId(attempt.brewEntryId))
        && attempt.createdAt is timestamp;
    }

    match /dialIns/{attemptId} {
      allow get, delete: if isMissingOrOwnDocument();
      allow list: if isUser(resource.data.userId);
      allow create, update: if isMissingOrOwnDocument() && isValidDialIn(getNewData());
    }

    // --- Friends ---

    match /friendLists/{userId} {
      allow get: if isUser(userId);
    }

    match /friendships/{pairId} {
      allow read: if isUser(resource.data.userA) || isUser(resource.data.userB);
    }

    match /friendScans/{pairId} {
      allow read: if isLiveUser() && request.auth.uid in resource.data.userIds;
    }

    // --- Check-in and passport ---

    match /visits/{visitId} {
      allow read: if isUser(resource.data.userId);
    }

    match /stamps/{stampId} {
      allow read: if isUser(resource.data.userId);
    }

    match /milesEvents/{eventId} {
      allow read: if isUser(resource.data.userId);
    }

    match /badges/{badgeId} {
      allow read: if isUser(resource.data.userId);
    }

    match /cityStamps/{citySlug} {
      allow read: if true;
    }

    match /venueReviews/{reviewId} {
      allow read: if resource.data.status == 'visible';
    }

    // --- Threads ---

    function isValidPostBody(body) {
      return isText(body, 1, 2000) && body.matches('(?s).*[^\\s\\p{Z}\\p{Cf}].*');
    }

    function isPostingPaused(isOwnerPost) {
      return isPausedFor(isOwnerPost ? 'curator' : 'curator|rateLimit');
    }

    // `ownerIds` alone decides the badge: the server writes it, and it is never stale as a claim can be.
    function hasTrueAuthorship(post, venue) {
      return post.authorId == request.auth.uid
        && post.isOwner == (request.auth.uid in venue.ownerIds)
        && post.authorName == (post.isOwner ? venue.name : getCaller().displayName);
    }

    function acceptsReplies(parentId, venueId) {
      let parent = get(/databases/$(database)/documents/threadPosts/$(parentId)).data;
      return parent.venueId == venueId && parent.parentId == null
        && parent.status == 'visible' && parent.isListed;
    }

    function hasInitialPostState(post) {
      return post.status == 'visible' && post.isDeleted == false && post.isEdited == false
        && post.replyCount == 0 && post.ownerReplyCount == 0 && post.countedPostCount == 0
        && post.isListed == true
        && post.answerStatus == (post.parentId == null && !post.isOwner ? 'waiting' : 'none')
        && post.createdAt == request.time;
    }

    function isValidNewPost(post) {
      return hasExactFields(['venueId', 'parentId', 'authorId', 'authorName', 'isOwner', 'body', 'status',
          'isDeleted', 'isEdited', 'replyCount', 'ownerReplyCount', 'answerStatus', 'isListed',
          'countedPostCount', 'createdAt'])
        && isValidPostBody(post.body)
        && isId(post.venueId) && getVenue(post.venueId).status == 'vetted'
        && hasTrueAuthorship(post, getVenue(post.venueId))
        && hasInitialPostState(post)
        && (post.parentId == null || (isId(post.parentId) && acceptsReplies(post.parentId, post.venueId)));
    }

    function isPostEdit(post) {
      return changesOnlyFields(['body', 'isEdited'])
        && post.isEdited == true && isValidPostBody(post.body)
        && post.status == 'visible' && !post.isDeleted
        && !isPostingPaused(post.isOwner);
    }

    function isPostDeletion(post) {
      return changesOnlyFields(['body', 'isDeleted']) && post.isDeleted == true && post.body == '';
    }

    match /threadPosts/{postId} {
      allow get: if resource == null;
      allow read: if resource.data.status == 'visible' || isUser(resource.data.authorId) || isCurator();
      allow create: if isClientId(postId) && isLiveUser()
        && getCaller().guidelinesAcceptedAt != null
        && isValidNewPost(getNewData())
        && !isPostingPaused(getNewData().isOwner);
      allow update: if isUser(resource.data.authorId)
        && (isPostEdit(getNewData()) || isPostDeletion(getNewData()));
    }

    // --- Blocks, reports and moderation ---

    match /threadModeration/{venueId} {
      allow get: if true;
    }

    match /postingPauses/{userId} {
      allow get: if isUser(userId);
    }

    match /blocks/{blockId} {
      allow list: if isUser(resource.data.userId);
      allow get, delete: if hasCallerIdPrefix(blockId);
      allow create, update: if isUser(getNewData().userId)
        && hasExactFields(['userId', 'blockedUserId', 'blockedName', 'createdAt'])
        && isId(getNewData().blockedUserId) && getNewData().blockedUserId != request.auth.uid
        && blockId == request.auth.uid + '_' + getNewData().blockedUserId
        && isText(getNewData().blockedName, 1, 100)
        && getNewData().createdAt is timestamp;
    }

    match /reports/{reportId} {
      // A report shows the content to the curators, so the reporter must be able to read it.
      function isReportable(report) {
        return report.contentKind in ['post', 'review']
          || (report.contentKind == 'recipe'
            && canReadRecipe(get(/databases/$(database)/documents/recipes/$(report.contentId)).data));
      }

      allow get: if hasCallerIdPrefix(reportId);
      allow read: if isCurator();
      allow create, update: if isUser(getNewData().userId)
        && hasExactFields(['userId', 'contentKind', 'contentId', 'subject', 'reason', 'createdAt'])
        && isId(getNewData().contentId) && isReportable(getNewData())
        && reportId == [request.auth.uid, getNewData().contentKind, getNewData().contentId].join('_')
        && getNewData().subject in ['content', 'author']
        && getNewData().reason in ['spam', 'harassment', 'hate', 'explicit', 'privacy', 'other']
        && getNewData().createdAt == request.time;
    }

    match /moderationCases/{caseId} {
      allow read: if isCurator();
    }

    // --- Notifications ---

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnlyFields(['isRead']) && getNewData().isRead == true;
    }

    // --- Glossary ---

    match /glossary/{slug} {
      allow read: if true;
    }

    // --- Media ---

    // The uploadMedia function creates an image, and serveMedia reads it.
    match /media/{mediaId} {
      allow delete: if isMissingOrOwnDocument();
    }
  }
}
