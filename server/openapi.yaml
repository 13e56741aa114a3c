openapi: 3.0.3
info:
  title: Stickwise API
  version: 1.0.0
  description: |
    Accounts, sync and purchase verification for the Stickwise app.

    - Bodies are JSON of at most 1 MiB. An optional field is omitted, never `null`. Unknown fields are ignored.
    - Strings are trimmed before validation, and their lengths count Unicode code points.
    - Every failure has an `Error` body. Retry after 429 and 5xx; any other 4xx is final for that request.
    - Record ids are scoped to the account, and every sync write is idempotent.
security:
  - bearerAuth: []
tags:
  - name: health
  - name: auth
  - name: account
  - name: compositions
  - name: sync
  - name: billing

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report that the process is running
      security: []
      responses:
        "204":
          description: The process is running.

  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Report that the database is reachable
      security: []
      responses:
        "204":
          description: The instance can serve requests.
        default:
          $ref: "#/components/responses/Failure"

  /v1/auth/code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Email a sign-in code
      description: |
        The reply is the same for known and unknown addresses. A background job sends the mail shortly after the
        reply. A new request replaces the address's earlier codes and resets its attempts. An address gets 10 codes an
        hour and 20 a day. Fails with `invalid_request` or `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeRequest"
      responses:
        "202":
          description: The mail is queued.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CodeReceipt"
        default:
          $ref: "#/components/responses/Failure"

  /v1/auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchange a sign-in code for a token
      description: |
        Creates the account on first use. A code is valid for 10 minutes, one use and 5 attempts. Fails with
        `invalid_request`, `code_incorrect`, `code_expired` (also when no code is outstanding),
        `code_attempts_exceeded` or `rate_limited`; never with 401.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeVerification"
      responses:
        "200":
          description: The user is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthSession"
        default:
          $ref: "#/components/responses/Failure"

  /v1/auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the request's token
      responses:
        "204":
          description: The token is revoked. Other devices stay signed in.
        default:
          $ref: "#/components/responses/Failure"

  /v1/me:
    get:
      operationId: getUser
      tags: [account]
      summary: Get the profile
      responses:
        "200":
          description: The profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Failure"
    patch:
      operationId: updateUser
      tags: [account]
      summary: Update the profile fields present in the body
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserUpdate"
      responses:
        "200":
          description: The updated profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account
      description: |
        Removes every row that holds the account's id or address, revokes its tokens and releases its purchases for
        Restore. A retry after a lost response gets 401. Signing in again creates an account with a new id.
      responses:
        "204":
          description: The account is deleted.
        default:
          $ref: "#/components/responses/Failure"

  /v1/me/export:
    get:
      operationId: exportAccount
      tags: [account]
      summary: Download the account's data
      description: Fails with `rate_limited` after 30 downloads in an hour.
      responses:
        "200":
          description: One consistent snapshot of the account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccountExport"
        default:
          $ref: "#/components/responses/Failure"

  /v1/compositions:
    get:
      operationId: listCompositions
      tags: [compositions]
      summary: List the compositions that are not deleted, newest updatedAt first
      responses:
        "200":
          description: The compositions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CompositionList"
        default:
          $ref: "#/components/responses/Failure"

  /v1/compositions/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Uuid"
    put:
      operationId: upsertComposition
      tags: [compositions]
      summary: Push one version of a composition
      description: |
        The newest `updatedAt` wins. **On a tie the stored version stays**, so the stored `updatedAt` strictly
        increases and identifies one version.

        A version with `deletedAt` is a tombstone and follows the same rule. Push an offline deletion this way: the
        tombstone is stored even if the composition never arrived, so a delayed request cannot resurrect it.

        There is a conflict when another device wrote the stored version and its `updatedAt` differs from
        `baseUpdatedAt`. The server remembers each device's last push, so after a lost response neither a retry nor a
        further edit with the same `baseUpdatedAt` conflicts with that device's own version, and both repeat the
        `losingVersions` of the lost response.

        Fails with `invalid_request`, or with `composition_limit_reached` when the push would give an account without
        Pro a fourth composition. Editing and deleting are never limited.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CompositionPush"
      responses:
        "200":
          description: The push is acknowledged, whichever version won.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CompositionPushResult"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deleteComposition
      tags: [compositions]
      summary: Replace the stored version with a tombstone, unconditionally
      description: Deleting a tombstone changes nothing. Fails with `not_found`.
      responses:
        "204":
          description: The composition is deleted.
        default:
          $ref: "#/components/responses/Failure"

  /v1/sync/push:
    post:
      operationId: pushPractice
      tags: [sync]
      summary: Push practice sessions and lesson progress
      description: |
        Sessions are immutable and merge by id. Progress merges by the maximum of each field. Records are validated
        one by one: those in `rejections` were refused, and all others are committed.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PracticePush"
      responses:
        "200":
          description: Every record that is not in `rejections` is stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PracticePushResult"
        default:
          $ref: "#/components/responses/Failure"

  /v1/sync/guest-merge:
    post:
      operationId: mergeGuest
      tags: [sync]
      summary: Merge a guest's progress and settings into the account
      description: |
        Merges the records as `pushPractice` does. Each field of `settings` is adopted only if the account has never
        set it, so a new device does not override an existing account.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GuestMerge"
      responses:
        "200":
          description: Every record that is not in `rejections` is stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PracticePushResult"
        default:
          $ref: "#/components/responses/Failure"

  /v1/sync/changes:
    get:
      operationId: pullChanges
      tags: [sync]
      summary: Pull one page of changes
      description: |
        Each write gives its record the account's next change number. A page holds the current version of the records
        numbered above `cursor`, including the caller's own writes. Store the page and its `cursor` in one transaction,
        and repeat while `hasMore` is true.
      parameters:
        - name: cursor
          in: query
          description: The `cursor` of the previous page, or 0 for everything.
          schema:
            type: integer
            format: int64
            minimum: 0
            default: 0
        - name: limit
          in: query
          description: The maximum number of records in the page.
          schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 200
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangePage"
        default:
          $ref: "#/components/responses/Failure"

  /v1/sync/notices:
    get:
      operationId: streamNotices
      tags: [sync]
      summary: Open a WebSocket of change notices
      description: |
        Messages are JSON text frames.

        1. Within 10 seconds the client sends a `NoticeAuthentication`, and nothing after it.
        2. The server sends a `ChangeNotice` at once, and another whenever the change number grows. Notices can be
           coalesced. The client pulls when `changeNumber` differs from its cursor.
        3. The server sends a protocol-level ping every 30 seconds.

        Close code 4401 means that the token is invalid, expired or revoked, or that the account is deleted; treat it
        as a 401. After any other close, reconnect with backoff.
      security: []
      responses:
        "101":
          description: The connection is upgraded.

  /v1/entitlement:
    get:
      operationId: getEntitlement
      tags: [billing]
      summary: Get the account's entitlement
      description: |
        First asks the store about each purchase that has expired or was last checked a day ago, so that renewals and
        refunds arrive. The store is asked about a purchase at most every 5 minutes; if it is unreachable, the stored
        state is returned.
      responses:
        "200":
          description: The entitlement.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Entitlement"
        default:
          $ref: "#/components/responses/Failure"

  /v1/purchases:
    post:
      operationId: submitPurchase
      tags: [billing]
      summary: Verify a purchase and attach it to the account
      description: |
        Idempotent, and also used for Restore. A genuine purchase that is expired, refunded or pending gets 200 and
        grants nothing. Fails with `purchase_invalid` (forged, or for another app or product),
        `purchase_bound_to_other_account`, `rate_limited` or `store_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PurchaseProof"
      responses:
        "200":
          description: The entitlement after the purchase.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Entitlement"
        default:
          $ref: "#/components/responses/Failure"

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: The token from `verifyCode`. It expires after 90 days without use.

  responses:
    Failure:
      description: The request failed. `ErrorCode` lists the status of each code.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: "#/components/schemas/ErrorCode"
        message:
          type: string
          description: Technical English. The app chooses the user's wording from `code` and `field`.
        field:
          type: string
          description: The dotted path of the refused field, such as `composition.cells.3.step`.
        retryAfterSec:
          type: integer
          description: Present with `rate_limited`, and equal to the Retry-After header.

    ErrorCode:
      type: string
      description: |
        | Status | Codes |
        |---|---|
        | 400 | `invalid_request`, `code_incorrect`, `code_expired`, `code_attempts_exceeded` |
        | 401 | `unauthorized` |
        | 403 | `composition_limit_reached` |
        | 404 | `not_found` |
        | 409 | `purchase_bound_to_other_account` |
        | 413 | `body_too_large` |
        | 422 | `purchase_invalid` |
        | 429 | `rate_limited` |
        | 500 | `internal` |
        | 503 | `store_unavailable`, `unavailable` |
      enum:
        - invalid_request
        - code_incorrect
        - code_expired
        - code_attempts_exceeded
        - unauthorized
        - composition_limit_reached
        - not_found
        - purchase_bound_to_other_account
        - body_too_large
        - purchase_invalid
        - rate_limited
        - internal
        - store_unavailable
        - unavailable

    Uuid:
      type: string
      format: uuid
      pattern: "^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$"
      description: A UUID in lower case.

    Instant:
      type: string
      format: date-time
      description: RFC 3339, kept to the millisecond. The server writes UTC with exactly three fractional digits.
      example: "2027-01-09T19:22:43.120Z"

    DrumVoice:
      type: string
      enum:
        [
          kick,
          snare,
          rimshot,
          crossStick,
          hhClosed,
          hhOpen,
          hhPedal,
          tom1,
          tom2,
          floorTom,
          crash,
          ride,
          rideBell,
        ]

    PracticeProfile:
      type: string
      enum: [easy, standard, expert]

    LessonId:
      type: string
      pattern: "^[A-Za-z0-9][A-Za-z0-9:_-]*$"
      maxLength: 64
      description: A catalog id such as `pulse-01`, or `composition:<uuid>`.

    Accuracy:
      type: number
      format: double
      minimum: 0
      maximum: 100

    Count:
      type: integer
      minimum: 0
      maximum: 1000000000

    LatencyOffsetMs:
      type: integer
      minimum: -100
      maximum: 100

    EmailAddress:
      type: string
      maxLength: 254
      description: Converted to lower case by the server.

    CodeRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"

    CodeReceipt:
      type: object
      required: [expiresInSec, resendAfterSec]
      properties:
        expiresInSec:
          type: integer
        resendAfterSec:
          type: integer
          description: The length of the app's resend countdown. The server does not enforce it.

    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        code:
          type: string
          pattern: "^[0-9]{6}$"

    AuthSession:
      type: object
      required: [token, user, entitlement]
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
        entitlement:
          $ref: "#/components/schemas/Entitlement"

    User:
      type: object
      required: [id, email, createdAt, latencyOffsetMs, defaultProfile]
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        email:
          $ref: "#/components/schemas/EmailAddress"
        displayName:
          type: string
        createdAt:
          $ref: "#/components/schemas/Instant"
        latencyOffsetMs:
          $ref: "#/components/schemas/LatencyOffsetMs"
        defaultProfile:
          $ref: "#/components/schemas/PracticeProfile"

    UserUpdate:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 40
          pattern: '^[^\x00]*$'
          description: An empty string removes the name.
        latencyOffsetMs:
          $ref: "#/components/schemas/LatencyOffsetMs"
        defaultProfile:
          $ref: "#/components/schemas/PracticeProfile"

    AccountExport:
      type: object
      required: [exportedAt, user, entitlement, sessions, progress, compositions]
      properties:
        exportedAt:
          $ref: "#/components/schemas/Instant"
        user:
          $ref: "#/components/schemas/User"
        entitlement:
          $ref: "#/components/schemas/Entitlement"
        sessions:
          type: array
          items:
            $ref: "#/components/schemas/PracticeSession"
        progress:
          type: array
          items:
            $ref: "#/components/schemas/LessonProgress"
        compositions:
          type: array
          description: Includes tombstones.
          items:
            $ref: "#/components/schemas/Composition"

    PracticeSession:
      type: object
      required:
        - id
        - lessonId
        - lessonTitle
        - profile
        - tempoPct
        - bpm
        - startedAt
        - localDate
        - durationSec
        - accuracy
        - counts
        - perDrum
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        lessonId:
          $ref: "#/components/schemas/LessonId"
        lessonTitle:
          type: string
          minLength: 1
          maxLength: 120
          pattern: '^[^\x00]*$'
          description: The title when the session was played, so that history outlives a deleted composition.
        profile:
          $ref: "#/components/schemas/PracticeProfile"
        tempoPct:
          type: integer
          minimum: 40
          maximum: 100
        bpm:
          type: integer
          minimum: 1
          maximum: 400
          description: The tempo played.
        loopBars:
          type: array
          maxItems: 256
          items:
            type: integer
            minimum: 1
            maximum: 256
        startedAt:
          $ref: "#/components/schemas/Instant"
        localDate:
          type: string
          format: date
          description: The device's calendar date at `startedAt`.
        durationSec:
          type: integer
          minimum: 0
          maximum: 604800
        accuracy:
          $ref: "#/components/schemas/Accuracy"
        counts:
          $ref: "#/components/schemas/GradeCounts"
        perDrum:
          type: array
          maxItems: 13
          items:
            $ref: "#/components/schemas/DrumTiming"

    GradeCounts:
      type: object
      required: [perfect, early, late, missed, extra]
      properties:
        perfect:
          $ref: "#/components/schemas/Count"
        early:
          $ref: "#/components/schemas/Count"
        late:
          $ref: "#/components/schemas/Count"
        missed:
          $ref: "#/components/schemas/Count"
        extra:
          $ref: "#/components/schemas/Count"

    DrumTiming:
      type: object
      required: [voice, meanOffsetMs, spreadMs, hits, misses]
      properties:
        voice:
          $ref: "#/components/schemas/DrumVoice"
        meanOffsetMs:
          type: number
          format: double
          minimum: -1000
          maximum: 1000
          description: Negative is early. 0 when `hits` is 0.
        spreadMs:
          type: number
          format: double
          minimum: 0
          maximum: 1000
        hits:
          $ref: "#/components/schemas/Count"
        misses:
          $ref: "#/components/schemas/Count"

    LessonState:
      type: string
      description: In ascending order.
      enum: [locked, unlocked, passed]

    LessonProgress:
      type: object
      description: Attempts are not stored; they are counted from sessions.
      required: [lessonId, state, bestAccuracy, bestStars, updatedAt]
      properties:
        lessonId:
          $ref: "#/components/schemas/LessonId"
        state:
          $ref: "#/components/schemas/LessonState"
        bestAccuracy:
          $ref: "#/components/schemas/Accuracy"
        bestStars:
          type: integer
          minimum: 0
          maximum: 3
        updatedAt:
          $ref: "#/components/schemas/Instant"

    SessionBatch:
      type: array
      maxItems: 100
      items:
        $ref: "#/components/schemas/PracticeSession"

    ProgressBatch:
      type: array
      maxItems: 100
      items:
        $ref: "#/components/schemas/LessonProgress"

    PracticePush:
      type: object
      required: [sessions, progress]
      properties:
        sessions:
          $ref: "#/components/schemas/SessionBatch"
        progress:
          $ref: "#/components/schemas/ProgressBatch"

    GuestMerge:
      type: object
      required: [sessions, progress]
      properties:
        sessions:
          $ref: "#/components/schemas/SessionBatch"
        progress:
          $ref: "#/components/schemas/ProgressBatch"
        settings:
          $ref: "#/components/schemas/GuestSettings"

    GuestSettings:
      type: object
      properties:
        latencyOffsetMs:
          $ref: "#/components/schemas/LatencyOffsetMs"
        defaultProfile:
          $ref: "#/components/schemas/PracticeProfile"

    PracticePushResult:
      type: object
      required: [rejections]
      properties:
        rejections:
          type: array
          items:
            $ref: "#/components/schemas/Rejection"

    Rejection:
      type: object
      description: One refused record. `error.field` is relative to the record.
      required: [collection, index, error]
      properties:
        collection:
          type: string
          enum: [sessions, progress]
        index:
          type: integer
          description: The record's index in that array of the request.
        error:
          $ref: "#/components/schemas/Error"

    TimeSignature:
      type: string
      enum: ["4/4", "3/4", "6/8"]
      x-enum-varnames: [FourFour, ThreeFour, SixEight]

    Resolution:
      type: string
      description: |
        `triplet` is eighth-note triplets. Steps per bar:

        | | eighth | sixteenth | triplet |
        |---|---|---|---|
        | 4/4 | 8 | 16 | 12 |
        | 3/4 | 6 | 12 | 9 |
        | 6/8 | 6 | 12 | refused |
      enum: [eighth, sixteenth, triplet]

    Composition:
      type: object
      required: [id, name, bpm, timeSig, bars, resolution, cells, createdAt, updatedAt]
      properties:
        id:
          $ref: "#/components/schemas/Uuid"
        name:
          type: string
          minLength: 1
          maxLength: 40
          pattern: '^[^\x00]*$'
        bpm:
          type: integer
          minimum: 40
          maximum: 240
        timeSig:
          $ref: "#/components/schemas/TimeSignature"
        bars:
          type: integer
          minimum: 1
          maximum: 8
        resolution:
          $ref: "#/components/schemas/Resolution"
        cells:
          type: array
          maxItems: 1664
          description: At most one cell per step and voice. The order is kept. A tombstone is stored without cells.
          items:
            $ref: "#/components/schemas/Cell"
        createdAt:
          $ref: "#/components/schemas/Instant"
        updatedAt:
          $ref: "#/components/schemas/Instant"
        deletedAt:
          $ref: "#/components/schemas/Instant"

    Cell:
      type: object
      required: [step, voice, accent]
      properties:
        step:
          type: integer
          minimum: 0
          maximum: 127
          description: Counted from 0 across all bars, and less than bars × steps per bar.
        voice:
          $ref: "#/components/schemas/DrumVoice"
        accent:
          type: boolean

    CompositionList:
      type: object
      required: [compositions]
      properties:
        compositions:
          type: array
          items:
            $ref: "#/components/schemas/Composition"

    CompositionPush:
      type: object
      description: |
        `deviceId` is a random id generated once per device. `baseUpdatedAt` is the `updatedAt` of the server
        version that the local edits started from, and is omitted for a composition that was never acknowledged. Every
        edit, a deletion included, must raise `composition.updatedAt`.
      required: [composition, deviceId]
      properties:
        composition:
          $ref: "#/components/schemas/Composition"
        deviceId:
          $ref: "#/components/schemas/Uuid"
        baseUpdatedAt:
          $ref: "#/components/schemas/Instant"

    CompositionPushResult:
      type: object
      description: |
        `composition` is the stored version after the push; adopt it unless the local one was edited meanwhile. If it
        was, move `baseUpdatedAt` to the stored `updatedAt` only when `outcome` is `stored`.
      required: [outcome, composition, losingVersions]
      properties:
        outcome:
          type: string
          description: "`stored` when the pushed version is the stored one, and `superseded` when another is."
          enum: [stored, superseded]
        composition:
          $ref: "#/components/schemas/Composition"
        losingVersions:
          type: array
          description: |
            The versions that lost a conflict, to offer as copies: the pushed one, or another device's. Empty without
            a conflict. Tombstones and versions with the winner's content are left out. A retry repeats them, so
            deduplicate by content.
          items:
            $ref: "#/components/schemas/Composition"

    ChangePage:
      type: object
      description: "`user` and `entitlement` are the current values, on every page."
      required: [sessions, progress, compositions, user, entitlement, cursor, hasMore]
      properties:
        sessions:
          type: array
          items:
            $ref: "#/components/schemas/PracticeSession"
        progress:
          type: array
          items:
            $ref: "#/components/schemas/LessonProgress"
        compositions:
          type: array
          description: Includes tombstones.
          items:
            $ref: "#/components/schemas/Composition"
        user:
          $ref: "#/components/schemas/User"
        entitlement:
          $ref: "#/components/schemas/Entitlement"
        cursor:
          type: integer
          format: int64
        hasMore:
          type: boolean

    NoticeAuthentication:
      type: object
      required: [type, token]
      properties:
        type:
          type: string
          enum: [authenticate]
        token:
          type: string

    ChangeNotice:
      type: object
      required: [type, changeNumber]
      properties:
        type:
          type: string
          enum: [changed]
        changeNumber:
          type: integer
          format: int64
          description: The account's latest change number.

    Store:
      type: string
      enum: [apple, google]

    ProductId:
      type: string
      enum: [stickwise_pro_monthly, stickwise_pro_yearly]

    PurchaseProof:
      type: object
      required: [store, token]
      properties:
        store:
          $ref: "#/components/schemas/Store"
        token:
          type: string
          pattern: "^[!-~]+$"
          maxLength: 16384
          description: StoreKit's `jwsRepresentation`, or Google Play's purchase token.

    Entitlement:
      type: object
      description: |
        The optional fields describe the purchase that grants Pro or, after a lapse, the latest one. They are absent
        for an account without a purchase.
      required: [pro]
      properties:
        pro:
          type: boolean
        expiresAt:
          $ref: "#/components/schemas/Instant"
        source:
          $ref: "#/components/schemas/Store"
        productId:
          $ref: "#/components/schemas/ProductId"
        sandbox:
          type: boolean
          description: True for a purchase made in the store's test environment.
