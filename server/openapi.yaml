openapi: 3.0.3
info:
  title: Duedam API
  version: 1.0.0
  description: |
    Dates are `yyyy-mm-dd` in Asia/Seoul and instants are RFC 3339, both within the years 1900 to 2999.
    Text lengths count Unicode code points. A request body is valid UTF-8 of at most 4 MiB.

security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      security: []
      responses:
        '200':
          description: PostgreSQL answers.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, example: ok }
        default: { $ref: '#/components/responses/Error' }

  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      description: Mails a one-time code. The response is the same whether or not the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/EmailAddress' }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      description: |
        Exchanges the code for a session, creating the account on first use. Fails with `invalid_code` (400),
        `expired_code` (400) or `too_many_attempts` (429).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { $ref: '#/components/schemas/EmailAddress' }
                code: { $ref: '#/components/schemas/OneTimeCode' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/user:
    get:
      operationId: getCurrentUser
      tags: [auth]
      responses:
        '200':
          description: The owner of the session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }

  /sync:
    post:
      operationId: sync
      tags: [records]
      description: |
        Applies the mutations in order, then returns the records changed since `cursor`. A cursor that this
        database did not issue gets 409 `unknown_cursor` with nothing applied.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: One result per mutation and one page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        default: { $ref: '#/components/responses/Error' }

  /live:
    get:
      operationId: openLiveSocket
      tags: [live]
      description: |
        A WebSocket. The client's first message is a `LiveAuthentication`. The server then sends a `LiveUpdate`
        at once and after every change. It closes with code 4401 when the session is invalid or revoked.
      security: []
      responses:
        '101': { description: The connection is upgraded. }
        default: { $ref: '#/components/responses/Error' }

  /campaigns:
    get:
      operationId: listCampaigns
      tags: [records]
      parameters:
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page of live records, ordered by id.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Campaign' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }

  /campaigns/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getCampaign
      tags: [records]
      responses:
        '200': { $ref: '#/components/responses/CampaignRecord' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putCampaign
      tags: [records]
      description: Merges the fields as an upsert in `/sync` does. A deleted id gets 410.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CampaignWrite' }
      responses:
        '200': { $ref: '#/components/responses/CampaignRecord' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCampaign
      tags: [records]
      description: Also deletes the settlements and platform posts of the campaign.
      responses:
        '204': { description: The record is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /settlements:
    get:
      operationId: listSettlements
      tags: [records]
      parameters:
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page of live records, ordered by id.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Settlement' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }

  /settlements/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getSettlement
      tags: [records]
      responses:
        '200': { $ref: '#/components/responses/SettlementRecord' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putSettlement
      tags: [records]
      description: Merges the fields as an upsert in `/sync` does. A deleted id gets 410.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettlementWrite' }
      responses:
        '200': { $ref: '#/components/responses/SettlementRecord' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSettlement
      tags: [records]
      description: The automatic settlement of a campaign gets 409.
      responses:
        '204': { description: The record is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /wedding/categories:
    get:
      operationId: listWeddingCategories
      tags: [records]
      parameters:
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page of live records, ordered by id.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/WeddingCategory' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }

  /wedding/categories/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getWeddingCategory
      tags: [records]
      responses:
        '200': { $ref: '#/components/responses/WeddingCategoryRecord' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putWeddingCategory
      tags: [records]
      description: Merges the fields as an upsert in `/sync` does. A deleted id gets 410.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WeddingCategoryWrite' }
      responses:
        '200': { $ref: '#/components/responses/WeddingCategoryRecord' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteWeddingCategory
      tags: [records]
      description: Also deletes its items. A default category that holds items gets 409.
      responses:
        '204': { description: The record is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /wedding/items:
    get:
      operationId: listWeddingItems
      tags: [records]
      parameters:
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
      responses:
        '200':
          description: One page of live records, ordered by id.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/WeddingItem' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }

  /wedding/items/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getWeddingItem
      tags: [records]
      responses:
        '200': { $ref: '#/components/responses/WeddingItemRecord' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putWeddingItem
      tags: [records]
      description: Merges the fields as an upsert in `/sync` does. A deleted id gets 410.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WeddingItemWrite' }
      responses:
        '200': { $ref: '#/components/responses/WeddingItemRecord' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteWeddingItem
      tags: [records]
      description: Also unlinks its campaign.
      responses:
        '204': { description: The record is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /ai/analyse:
    post:
      operationId: analyseText
      tags: [analysis]
      description: |
        Reads a draft campaign from the text, which is neither stored nor logged. Unreadable model output gives an
        empty draft. Fails with `daily_limit` (429) after 30 analyses in a Seoul day, `model_unavailable` (502) or
        `model_timeout` (504); failures and unreadable output are not counted.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              properties:
                text: { type: string, minLength: 10, maxLength: 8000 }
      responses:
        '200':
          description: The draft and the passages that it came from.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Analysis' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    RecordId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    PageCursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, format: uuid }
    PageLimit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 1000, default: 100 }

  responses:
    Error:
      description: A 4xx or 5xx status. A 429 carries `Retry-After` in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    CampaignRecord:
      description: The stored record.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Campaign' }
    SettlementRecord:
      description: The stored record.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Settlement' }
    WeddingCategoryRecord:
      description: The stored record.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/WeddingCategory' }
    WeddingItemRecord:
      description: The stored record.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/WeddingItem' }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |
            Common to all routes: `invalid_request`, `unauthorized`, `not_found`, `payload_too_large`,
            `rate_limited`, `unavailable` and `internal`. Routes describe their own codes.
        message: { type: string }
        fields:
          type: object
          description: The reason for each invalid field, by field name.
          additionalProperties: { type: string }
          x-go-type-skip-optional-pointer: true

    EmailAddress:
      type: string
      description: Case and outer spaces are ignored.
      maxLength: 320
      example: reviewer@example.com
    OneTimeCode: { type: string, pattern: '^[0-9]{6}$', example: '123456' }
    Language: { type: string, enum: [ko, en] }

    User:
      type: object
      required: [id, email, timezone, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        timezone: { type: string, example: Asia/Seoul }
        createdAt: { type: string, format: date-time }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    Entity:
      type: string
      enum: [campaign, platformPost, settlement, weddingCategory, weddingItem, settings]

    Mutation:
      type: object
      required: [entity, id, operation, updatedAt]
      properties:
        mutationId:
          type: string
          description: For 30 days, a repeated id only returns its first result.
          pattern: '^[!-~]{1,100}$'
          x-go-type-skip-optional-pointer: true
        entity: { $ref: '#/components/schemas/Entity' }
        id: { type: string, format: uuid }
        operation: { type: string, enum: [upsert, delete] }
        updatedAt: { type: string, format: date-time }
        fields:
          type: object
          description: |
            The changed fields, checked against the entity's `…Fields` schema so that an invalid mutation is
            rejected alone. An omitted field is unchanged and null clears it.
          additionalProperties: true
          x-go-type-skip-optional-pointer: true
        isReupload:
          type: boolean
          description: Marks a record or tombstone that the app sends again after `unknown_cursor`.
          x-go-type-skip-optional-pointer: true
        fieldUpdatedAt:
          type: object
          description: The field timestamps of a re-uploaded record.
          additionalProperties: { type: string, format: date-time }
          x-go-type-skip-optional-pointer: true

    MutationResult:
      type: object
      required: [status]
      description: |
        The `error.code` of a rejection is `invalid_request`, `missing_parent`, `not_deletable`,
        `category_not_empty` or `record_limit`.
      properties:
        status: { type: string, enum: [applied, stale, rejected] }
        error: { $ref: '#/components/schemas/Error' }

    Change:
      type: object
      required: [entity, id, updatedAt, deleted, fields, fieldUpdatedAt]
      properties:
        entity: { $ref: '#/components/schemas/Entity' }
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time, x-go-type: string }
        deleted: { type: boolean }
        fields:
          type: object
          description: Every field of the record; empty for a tombstone.
          additionalProperties: true
          x-go-type: json.RawMessage
        fieldUpdatedAt:
          type: object
          description: When each field was last written. Defaults and derived values have no entry.
          additionalProperties: { type: string, format: date-time }
          x-go-type: json.RawMessage

    SyncRequest:
      type: object
      required: [cursor, mutations]
      properties:
        cursor: { type: string, nullable: true, maxLength: 200, description: Null before the first sync. }
        mutations: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Mutation' } }

    SyncResponse:
      type: object
      required: [results, changes, cursor, hasMore]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/MutationResult' } }
        changes: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Change' } }
        cursor: { type: string }
        hasMore: { type: boolean }

    LiveAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }

    LiveUpdate:
      type: object
      required: [cursor]
      properties:
        cursor: { type: string, description: The newest sync cursor. The client syncs when its own differs. }

    Name: { type: string, minLength: 1, maxLength: 100, pattern: '\S', example: 성수 카페 }
    OptionalName: { type: string, maxLength: 100, nullable: true }
    OptionalLongText: { type: string, maxLength: 8000, nullable: true }
    OptionalUrl: { type: string, maxLength: 2000, pattern: '^[Hh][Tt][Tt][Pp][Ss]?://\S+$', nullable: true }
    OptionalDate: { type: string, format: date, nullable: true }
    Amount: { type: integer, format: int64, minimum: 0, maximum: 10000000000, description: Korean won. }
    OptionalAmount: { type: integer, format: int64, minimum: 0, maximum: 10000000000, nullable: true }
    SortOrder: { type: number, format: double, minimum: -1.0e+15, maximum: 1.0e+15 }
    CampaignKind: { type: string, enum: [trial, product, visit, article] }
    CampaignStatus:
      { type: string, enum: [applied, selected, visited, written, published, settled, cancelled] }
    CampaignSource: { type: string, enum: [manual, ai_paste, ai_share] }
    Platform: { type: string, enum: [blog, instagram, youtube, other] }
    SettlementType: { type: string, enum: [fee, reimbursement] }
    SettlementStatus:
      type: string
      description: |
        `paid` exactly when `paidDate` is set. `overdue` is derived in REST responses, never appears in `/sync`,
        and is stored as `pending` when written.
      enum: [pending, invoiced, paid, overdue]
    WithholdingType: { type: string, enum: [none, business2Percent, business3Percent, otherIncome] }

    RecordMetadata:
      type: object
      properties:
        id: { type: string, format: uuid, description: Ignored when sent; the path names the record. }
        updatedAt: { type: string, format: date-time, description: The server's time when omitted. }

    CampaignFields:
      description: '`title` is required on creation.'
      type: object
      x-go-type: map[string]any
      properties:
        title: { $ref: '#/components/schemas/Name' }
        brand: { $ref: '#/components/schemas/OptionalName' }
        agency: { $ref: '#/components/schemas/OptionalName' }
        kind: { $ref: '#/components/schemas/CampaignKind' }
        platforms:
          { type: array, uniqueItems: true, maxItems: 4, items: { $ref: '#/components/schemas/Platform' } }
        otherPlatformName: { $ref: '#/components/schemas/OptionalName' }
        status: { $ref: '#/components/schemas/CampaignStatus' }
        selectedDate: { $ref: '#/components/schemas/OptionalDate' }
        visitAt: { type: string, format: date-time, nullable: true }
        visitAllDay: { type: boolean }
        visitWindowStart: { $ref: '#/components/schemas/OptionalDate' }
        visitWindowEnd: { $ref: '#/components/schemas/OptionalDate' }
        deadline: { $ref: '#/components/schemas/OptionalDate' }
        deadlineOffsetDays: { type: integer, minimum: 0, maximum: 365, nullable: true }
        publishDate: { $ref: '#/components/schemas/OptionalDate' }
        expectedPaymentDate: { $ref: '#/components/schemas/OptionalDate' }
        postUrl: { $ref: '#/components/schemas/OptionalUrl' }
        fee: { $ref: '#/components/schemas/Amount' }
        manuscriptFee: { $ref: '#/components/schemas/Amount' }
        goodsValue: { $ref: '#/components/schemas/Amount' }
        expenseAmount: { $ref: '#/components/schemas/Amount' }
        notes: { $ref: '#/components/schemas/OptionalLongText' }
        contactPhone: { type: string, maxLength: 30, nullable: true }
        guideUrl: { $ref: '#/components/schemas/OptionalUrl' }
        guideText: { $ref: '#/components/schemas/OptionalLongText' }
        keywords: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Name' } }
        source: { $ref: '#/components/schemas/CampaignSource' }
        weddingItemId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }

    CampaignWrite:
      x-go-type: map[string]any
      allOf:
        - $ref: '#/components/schemas/CampaignFields'
        - $ref: '#/components/schemas/RecordMetadata'

    Campaign:
      x-go-type: map[string]any
      allOf:
        - $ref: '#/components/schemas/CampaignFields'
        - $ref: '#/components/schemas/RecordMetadata'
      required:
        [
          id,
          updatedAt,
          title,
          brand,
          agency,
          kind,
          platforms,
          otherPlatformName,
          status,
          selectedDate,
          visitAt,
          visitAllDay,
          visitWindowStart,
          visitWindowEnd,
          deadline,
          deadlineOffsetDays,
          publishDate,
          expectedPaymentDate,
          postUrl,
          fee,
          manuscriptFee,
          goodsValue,
          expenseAmount,
          notes,
          contactPhone,
          guideUrl,
          guideText,
          keywords,
          source,
          weddingItemId,
          createdAt,
        ]

    PlatformPostFields:
      description: '`campaignId` and `platform` are required on creation, determine the id and never change.'
      type: object
      x-go-type: map[string]any
      properties:
        campaignId: { type: string, format: uuid }
        platform: { $ref: '#/components/schemas/Platform' }
        deadline: { $ref: '#/components/schemas/OptionalDate' }
        postUrl: { $ref: '#/components/schemas/OptionalUrl' }
        completedDate: { $ref: '#/components/schemas/OptionalDate' }

    SettlementFields:
      description: '`campaignId` is required on creation and never changes.'
      type: object
      x-go-type: map[string]any
      properties:
        campaignId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/SettlementType' }
        amount: { $ref: '#/components/schemas/Amount' }
        expectedDate: { $ref: '#/components/schemas/OptionalDate' }
        paidDate: { $ref: '#/components/schemas/OptionalDate' }
        status: { $ref: '#/components/schemas/SettlementStatus' }
        withholdingType: { $ref: '#/components/schemas/WithholdingType' }
        netAmount: { $ref: '#/components/schemas/OptionalAmount' }
        isAutomatic: { type: boolean, description: Derived from the id; ignored when sent. }

    SettlementWrite:
      x-go-type: map[string]any
      allOf:
        - $ref: '#/components/schemas/SettlementFields'
        - $ref: '#/components/schemas/RecordMetadata'

    Settlement:
      x-go-type: map[string]any
      allOf:
        - $ref: '#/components/schemas/SettlementFields'
        - $ref: '#/components/schemas/RecordMetadata'
      required:
        [
          id,
          updatedAt,
          campaignId,
          type,
          amount,
          expectedDate,
          paidDate,
          status,
          withholdingType,
          netAmount,
          isAutomatic,
        ]

    WeddingCategoryFields:
      description: 'A null `name` stands for the localized name of a default category.'
      type: object
      x-go-type: map[string]any
      properties:
        name: { $ref: '#/components/schemas/OptionalName' }
        order: { $ref: '#/components/schemas/SortOrder' }
        isDefault: { type: boolean }

    WeddingCategoryWrite:
      x-go-type: map[string]any
      allOf:
        - $ref: '#/components/schemas/WeddingCategoryFields'
        - $ref: '#/components/schemas/RecordMetadata'

    WeddingCategory:
      x-go-type: map[string]any
      allOf:
        - $ref: '#/components/schemas/WeddingCategoryFields'
        - $ref: '#/components/schemas/RecordMetadata'
      required: [id, updatedAt, name, order, isDefault]

    WeddingItemFields:
      description: '`categoryId` and `title` are required on creation.'
      type: object
      x-go-type: map[string]any
      properties:
        categoryId: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/Name' }
        dueDate: { $ref: '#/components/schemas/OptionalDate' }
        budget: { $ref: '#/components/schemas/OptionalAmount' }
        actualCost: { $ref: '#/components/schemas/OptionalAmount' }
        done: { type: boolean }
        order: { $ref: '#/components/schemas/SortOrder' }

    WeddingItemWrite:
      x-go-type: map[string]any
      allOf:
        - $ref: '#/components/schemas/WeddingItemFields'
        - $ref: '#/components/schemas/RecordMetadata'

    WeddingItem:
      x-go-type: map[string]any
      allOf:
        - $ref: '#/components/schemas/WeddingItemFields'
        - $ref: '#/components/schemas/RecordMetadata'
      required: [id, updatedAt, categoryId, title, dueDate, budget, actualCost, done, order]

    SettingsFields:
      description: 'The id of the settings record is the user id.'
      type: object
      x-go-type: map[string]any
      properties:
        reminderLeadHours: { type: integer, enum: [1, 3, 24, 48, 72] }
        language: { type: string, enum: [ko, en, null], nullable: true }
        weddingDate: { $ref: '#/components/schemas/OptionalDate' }

    Analysis:
      type: object
      x-go-type: analysis.Result
      x-go-type-import: { path: duedam/server/internal/analysis }
      required: [draft, sourceSpans, extractorType]
      properties:
        draft: { $ref: '#/components/schemas/CampaignDraft' }
        sourceSpans: { type: array, items: { $ref: '#/components/schemas/SourceSpan' } }
        extractorType: { type: string, enum: [model, rules] }

    CampaignDraft:
      type: object
      x-go-type: analysis.Draft
      description: A null field was not found in the text.
      additionalProperties: false
      required:
        - title
        - brand
        - kind
        - platforms
        - isSelected
        - visitAt
        - visitAllDay
        - visitWindowStart
        - visitWindowEnd
        - deadline
        - deadlineOffsetDays
        - publishDate
        - expectedPaymentDate
        - fee
        - manuscriptFee
        - goodsValue
        - keywords
        - contactPhone
        - guideUrl
      properties:
        title: { type: string, maxLength: 100, nullable: true }
        brand: { type: string, maxLength: 100, nullable: true }
        kind: { type: string, enum: [trial, product, visit, article, null], nullable: true }
        platforms: { type: array, items: { $ref: '#/components/schemas/Platform' } }
        isSelected: { type: boolean, description: The text is a selection notice or a confirmed deal. }
        visitAt: { type: string, format: date-time, nullable: true }
        visitAllDay: { type: boolean }
        visitWindowStart: { type: string, format: date, nullable: true }
        visitWindowEnd: { type: string, format: date, nullable: true }
        deadline: { type: string, format: date, nullable: true }
        deadlineOffsetDays: { type: integer, minimum: 0, maximum: 365, nullable: true }
        publishDate: { type: string, format: date, nullable: true }
        expectedPaymentDate: { type: string, format: date, nullable: true }
        fee: { $ref: '#/components/schemas/OptionalAmount' }
        manuscriptFee: { $ref: '#/components/schemas/OptionalAmount' }
        goodsValue: { $ref: '#/components/schemas/OptionalAmount' }
        keywords: { type: array, maxItems: 50, items: { type: string, maxLength: 100 } }
        contactPhone: { type: string, maxLength: 30, nullable: true }
        guideUrl: { type: string, maxLength: 2000, nullable: true }

    SourceSpan:
      type: object
      x-go-type: analysis.SourceSpan
      description: The passage that a field came from. `start` and `end` count code points; `end` is exclusive.
      required: [field, text, start, end]
      properties:
        field:
          type: string
          enum:
            - title
            - brand
            - visitAt
            - visitWindow
            - deadline
            - publishDate
            - expectedPaymentDate
            - fee
            - manuscriptFee
            - goodsValue
            - keywords
            - contactPhone
            - guideUrl
        text: { type: string }
        start: { type: integer }
        end: { type: integer }
