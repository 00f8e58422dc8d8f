rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions are not bound by these rules.
// The record checks mirror the schemas in src/domain/records, and a test holds the two together.
service cloud.firestore {
  match /databases/{database}/documents {
    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    match /businesses/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if isNextEdit(uid, 'business') && isBusiness(request.resource.data);

      match /sync/{id} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(uid) && id.matches('head|shard-\\d\\d?') && isNextHead();
      }
      match /jobChunks/{id} {
        allow get, delete: if isOwner(uid);
        allow create, update: if canWrite(uid) && isId(id)
          && request.resource.data.keys().hasOnly(['json']) && request.resource.data.json is string;
      }

      match /settings/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isSettings(request.resource.data);
      }
      match /accounts/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isAccount(request.resource.data);
      }
      match /categories/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isCategory(request.resource.data);
      }
      match /parties/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isParty(request.resource.data);
      }
      match /counts/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isCount(request.resource.data);
      }
      match /entries/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isEntry(request.resource.data);
      }
      match /attachments/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isAttachment(request.resource.data);
      }
      match /repeats/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isRepeat(request.resource.data);
      }
      match /skips/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isSkip(request.resource.data);
      }
      match /templates/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isTemplate(request.resource.data);
      }
      match /logos/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isNextEdit(uid, id) && isLogo(request.resource.data)
          && (!hasNewImage(request.resource.data) || hasPremium(uid));
      }
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A deleted account's ID tokens stay valid for up to an hour. Only creates check this, since the
    // deletion removes updated documents anyway. A batch may make 20 document accesses, and a push has 19 records and a shard.
    function isAccountClosed(uid) {
      return exists(/databases/$(database)/documents/closedAccounts/$(uid));
    }

    function canWrite(uid) {
      return isOwner(uid) && (resource != null || !isAccountClosed(uid));
    }

    // Only the server writes `planVersion`.
    function isNextHead() {
      let head = request.resource.data;
      let stored = resource == null ? {} : resource.data;
      return head.diff(stored).affectedKeys().hasOnly(['changeCount', 'jobs'])
        && head.changeCount is int && head.changeCount > stored.get('changeCount', 0)
        && head.get('jobs', {}) is map;
    }

    // The writer has seen the stored version, and its clock cannot lock out later edits.
    function isNextEdit(uid, id) {
      let edit = request.resource.data;
      let stored = resource == null ? {'rev': 0, 'updatedAt': 0} : resource.data;
      return canWrite(uid)
        && edit.id == id && isId(id) && isId(edit.editId)
        && edit.serverTime == request.time
        && isBetween(edit.get('minFormat', 1), 1, 2)
        && (!('lostEditIds' in edit) || (edit.lostEditIds is list && edit.lostEditIds.size() <= 10))
        && edit.rev is int && edit.rev == stored.rev + 1
        && isBetween(edit.updatedAt, stored.updatedAt, request.time.toMillis() + 300000);
    }

    function hasOnly(record, fields) {
      return record.keys().hasOnly(fields.concat(['id', 'updatedAt', 'editId', 'minFormat', 'rev', 'serverTime', 'lostEditIds']));
    }

    // A record that goes to the bin instead of being deleted.
    function isKept(record, fields) {
      return hasOnly(record, fields.concat(['createdAt', 'deleted', 'deletedAt']))
        && isAtLeast(record.createdAt, 0)
        && record.deleted is bool
        && isAtLeast(record.get('deletedAt', 0), 0);
    }

    function isBusiness(business) {
      return hasOnly(business, ['createdAt', 'name', 'ownerName', 'phone', 'address', 'upiId', 'paymentLine', 'taxId', 'currency', 'yearStartMonth'])
        && isAtLeast(business.createdAt, 0)
        && isName(business.name)
        && isName(business.ownerName)
        && isCurrency(business.currency)
        && isBetween(business.get('yearStartMonth', 1), 1, 12)
        && isNote(business.get('address', ''))
        && isNote(business.get('paymentLine', ''))
        && (!('taxId' in business) || isReference(business.taxId))
        && (!('phone' in business) || isPhone(business.phone))
        && (!('upiId' in business) || business.upiId.matches('[\\w.-]{2,64}@[A-Za-z][A-Za-z0-9.]{1,34}'));
    }

    function isSettings(settings) {
      return hasOnly(settings, ['reminderLanguage', 'reminderTone'])
        && settings.id == 'book'
        && isLanguage(settings.get('reminderLanguage', 'en'))
        && settings.reminderTone in ['gentle', 'firm'];
    }

    function isAccount(account) {
      return isKept(account, ['name', 'kind', 'isDefaultCash', 'archived'])
        && isName(account.name)
        && account.kind in ['cash', 'bank', 'upi', 'card', 'other']
        && account.isDefaultCash is bool
        && account.archived is bool;
    }

    function isCategory(category) {
      return isKept(category, ['name', 'builtIn', 'archived'])
        && isName(category.name)
        && category.builtIn is bool
        && category.archived is bool;
    }

    function isParty(party) {
      return isKept(party, ['type', 'name', 'phone', 'notes', 'language', 'creditLimitMinor', 'creditLimitCurrency', 'creditDays', 'archived', 'mergedInto'])
        && isPartyType(party.type)
        && isName(party.name)
        && (!('language' in party) || isLanguage(party.language))
        && (!('phone' in party) || isPhone(party.phone))
        && isNote(party.get('notes', ''))
        && isAtLeast(party.get('creditLimitMinor', 1), 1)
        && (!('creditLimitCurrency' in party) || isCurrency(party.creditLimitCurrency))
        && isBetween(party.get('creditDays', 0), 0, 365)
        && (!('mergedInto' in party) || isId(party.mergedInto))
        && party.archived is bool;
    }

    function isCount(count) {
      return isKept(count, ['accountId', 'date', 'countedMinor', 'differenceMinor'])
        && isId(count.accountId)
        && isDay(count.date)
        && isAtLeast(count.countedMinor, 0)
        && isAtLeast(count.differenceMinor, -9007199254740991);
    }

    function isEntry(entry) {
      let maxMinor = maxAmountMinor(entry.currency);
      return isKept(entry, fieldsOfKind(entry.kind).concat(['kind', 'amountMinor', 'currency', 'accountId', 'date', 'note', 'amountExpression', 'edited', 'byHelper', 'enteredAt', 'recording', 'importUndone']))
        && isCurrency(entry.currency)
        && isBetween(entry.amountMinor, 1, maxMinor)
        && isNote(entry.get('amountExpression', ''))
        && entry.get('edited', true) == true
        && entry.get('byHelper', true) == true
        && entry.get('importUndone', true) == true
        && entry.get('recording', 'usual').matches('usual|adjusted|undone')
        && isAtLeast(entry.get('enteredAt', 0), 0)
        && isId(entry.accountId)
        && isDay(entry.date)
        && isNote(entry.note)
        && (!('reason' in entry) || entry.reason in reasonsOfKind(entry.kind))
        && (entry.kind != 'credit' || hasValidCreditFields(entry, maxMinor))
        && (entry.kind != 'payment' || hasValidPaymentFields(entry, maxMinor))
        && (!(entry.kind in ['credit', 'payment']) || (isId(entry.partyId) && isPartyType(entry.partyType)))
        && (entry.kind != 'transfer' || (isId(entry.toAccountId) && entry.toAccountId != entry.accountId))
        && ('categoryId' in entry ? isId(entry.categoryId) : entry.kind != 'expense');
    }

    function hasValidCreditFields(entry, maxMinor) {
      return (!('dueDate' in entry) || (isDay(entry.dueDate) && entry.dueDate >= entry.date))
        && (!('paidNowMinor' in entry) || (!('reason' in entry) && isBetween(entry.paidNowMinor, 1, maxMinor)))
        && (!('billNumber' in entry) || isReference(entry.billNumber))
        && entry.get('disputed', false) is bool;
    }

    function hasValidPaymentFields(entry, maxMinor) {
      return (!('discountMinor' in entry) || (!('reason' in entry) && isBetween(entry.discountMinor, 1, maxMinor)))
        && (!('reference' in entry) || isReference(entry.reference))
        && (!('allocations' in entry) || (entry.get('reason', '') != 'opening'
          && isAllocationList(entry.allocations, entry.amountMinor + entry.get('discountMinor', 0))));
    }

    // Rules have no loops, and a request may evaluate 1,000 expressions, so only the list's two ends are checked.
    // A phone drops any other item that is not valid.
    function isAllocationList(allocations, totalMinor) {
      return allocations is list && isBetween(allocations.size(), 1, 50)
        && isAllocation(allocations[0], totalMinor)
        && isAllocation(allocations[allocations.size() - 1], totalMinor);
    }

    function isAllocation(allocation, totalMinor) {
      return allocation.size() == 2 && isId(allocation.billId) && isBetween(allocation.amountMinor, 1, totalMinor);
    }

    function isReference(value) {
      return value.matches('.{1,40}');
    }

    // An unknown kind is an error here, and an error denies.
    function fieldsOfKind(kind) {
      return {
        'credit': ['reason', 'partyId', 'partyType', 'dueDate', 'paidNowMinor', 'billNumber', 'disputed'],
        'payment': ['reason', 'partyId', 'partyType', 'discountMinor', 'reference', 'allocations'],
        'cash_in': ['reason'],
        'cash_out': ['reason'],
        'expense': ['categoryId'],
        'transfer': ['toAccountId']
      }[kind];
    }

    function reasonsOfKind(kind) {
      return {
        'credit': ['opening', 'loan', 'refund'],
        'payment': ['opening', 'discount', 'return', 'write_off'],
        'cash_in': ['opening', 'count', 'owner'],
        'cash_out': ['opening', 'count', 'owner']
      }[kind];
    }

    function isAttachment(attachment) {
      return isKept(attachment, ['entryId', 'mime', 'sizeBytes', 'remoteKey'])
        && isId(attachment.entryId)
        && attachment.mime in ['image/jpeg', 'application/pdf']
        && isBetween(attachment.sizeBytes, 1, 2000000)
        && (!('remoteKey' in attachment) || attachment.remoteKey.matches('(?s).{1,500}'));
    }

    function isRepeat(repeat) {
      return isKept(repeat, repeatFieldsOfKind(repeat.kind).concat(['kind', 'priceMinor', 'quantityMilli', 'currency', 'accountId', 'note', 'from', 'until', 'weekdays', 'everyMonths', 'monthDay']))
        && repeat.id.size() <= 46
        && isCurrency(repeat.currency)
        && isBetween(repeat.priceMinor, 1, maxAmountMinor(repeat.currency))
        && isBetween(repeat.quantityMilli, 1, 9999000)
        && isId(repeat.accountId)
        && isNote(repeat.note)
        && isDay(repeat['from'])
        && (!('until' in repeat) || isDay(repeat.until))
        && ('weekdays' in repeat
          ? isWeekdayList(repeat.weekdays) && !('everyMonths' in repeat)
          : isBetween(repeat.everyMonths, 1, 120))
        && isBetween(repeat.get('monthDay', 1), 1, 31)
        && (repeat.kind != 'credit'
          || (isId(repeat.partyId) && isPartyType(repeat.partyType) && repeat.get('paidNow', true) == true))
        && (repeat.kind != 'expense' || isId(repeat.categoryId));
    }

    function repeatFieldsOfKind(kind) {
      return {
        'credit': ['partyId', 'partyType', 'paidNow'],
        'cash_in': [],
        'cash_out': [],
        'expense': ['categoryId']
      }[kind];
    }

    function isWeekdayList(weekdays) {
      return weekdays is list && isBetween(weekdays.size(), 1, 7) && weekdays.hasOnly([1, 2, 3, 4, 5, 6, 7]);
    }

    function isSkip(skip) {
      return hasOnly(skip, ['createdAt', 'repeatId', 'from', 'dayCount'])
        && isAtLeast(skip.createdAt, 0)
        && isId(skip.repeatId)
        && isDay(skip['from'])
        && isBetween(skip.dayCount, 0, 36525);
    }

    function isTemplate(template) {
      let idParts = template.id.split('-');
      return hasOnly(template, ['text'])
        && idParts.size() == 2 && idParts[0] in ['bill', 'gentle', 'firm'] && isLanguage(idParts[1])
        && (!('text' in template) || template.text.matches('(?s).{1,1000}'));
    }

    function isLogo(logo) {
      return hasOnly(logo, ['dataUri'])
        && logo.id == 'logo'
        && (!('dataUri' in logo)
          || (logo.dataUri.size() <= 100000 && logo.dataUri.matches('data:image/png;base64,[A-Za-z0-9+/=]+')));
    }

    // Keeping or removing a logo needs no plan.
    function hasNewImage(logo) {
      return 'dataUri' in logo && (resource == null || logo.dataUri != resource.data.get('dataUri', ''));
    }

    // As on the phone, a renewal that has fallen due is assumed for 3 days.
    function hasPremium(uid) {
      let entitlement = get(/databases/$(database)/documents/entitlements/$(uid)).data;
      let graceMs = entitlement.state == 'renewing' ? 259200000 : 0;
      return entitlement.state != 'refunded' && request.time.toMillis() < entitlement.expiresAtMs + graceMs;
    }

    function isLanguage(value) {
      return value.matches('en|hi|bn|mr|te|ta|gu|ur|kn|ml|pa');
    }

    function isBetween(value, lowest, highest) {
      return value is int && value >= lowest && value <= highest;
    }

    // Up to the largest whole number that JavaScript holds exactly.
    function isAtLeast(value, lowest) {
      return isBetween(value, lowest, 9007199254740991);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][\\w-]{0,63}');
    }

    // A pattern counts whole characters, as the schemas do: an emoji is one.
    function isName(value) {
      return value.matches('.{1,60}') && !value.matches('\\s*');
    }

    function isNote(value) {
      return value.matches('(?s).{0,200}');
    }

    function isPhone(value) {
      return value.size() <= 50
        && value.matches('\\(?\\+?([ ()./-]*\\d){4,15}( ?[/,] ?\\(?\\+?([ ()./-]*\\d){4,15})?');
    }

    function isPartyType(value) {
      return value in ['customer', 'supplier'];
    }

    // A real day from 2000 to 2099: the 1st to the 28th, the 29th and 30th, the 31st, or a leap day.
    function isDay(value) {
      return value.matches('20\\d\\d-((0[1-9]|1[0-2])-(0[1-9]|1\\d|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|20([02468][048]|[13579][26])-02-29');
    }

    function isCurrency(value) {
      return value.matches('AED|AFN|ALL|AMD|ANG|AOA|ARS|AUD|AWG|AZN|BAM|BBD|BDT|BGN|BHD|BIF|BMD|BND|BOB|BOV|BRL|BSD|BTN|BWP|BYN|BZD|CAD|CDF|CHE|CHF|CHW|CLP|CNY|COP|COU|CRC|CUC|CUP|CVE|CZK|DJF|DKK|DOP|DZD|EGP|ERN|ETB|EUR|FJD|FKP|GBP|GEL|GHS|GIP|GMD|GNF|GTQ|GYD|HKD|HNL|HTG|HUF|IDR|ILS|INR|IQD|IRR|ISK|JMD|JOD|JPY|KES|KGS|KHR|KMF|KPW|KRW|KWD|KYD|KZT|LAK|LBP|LKR|LRD|LSL|LYD|MAD|MDL|MGA|MKD|MMK|MNT|MOP|MRU|MUR|MVR|MWK|MXN|MXV|MYR|MZN|NAD|NGN|NIO|NOK|NPR|NZD|OMR|PAB|PEN|PGK|PHP|PKR|PLN|PYG|QAR|RON|RSD|RUB|RWF|SAR|SBD|SCR|SDG|SEK|SGD|SHP|SOS|SRD|SSP|STN|SVC|SYP|SZL|THB|TJS|TMT|TND|TOP|TRY|TTD|TWD|TZS|UAH|UGX|USD|UYI|UYU|UZS|VES|VND|VUV|WST|XAF|XCD|XOF|XPF|XSU|XUA|YER|ZAR|ZMW');
    }

    // 99,999,999.99 in a currency with no, three or two decimals.
    function maxAmountMinor(currency) {
      return currency.matches('BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|UYI|VND|VUV|XAF|XOF|XPF|XSU|XUA') ? 99999999
        : currency.matches('BHD|IQD|JOD|KWD|LYD|OMR|TND') ? 99999999990
        : 9999999999;
    }
  }
}
