openapi: 3.0.3
info:
  title: Duedam API
  version: 1.0.0
  description: |
    Dates are `yyyy-mm-dd` in Asia/Seoul and instants are RFC 3339, both within the years 1900 to 2999.
    Text lengths count Unicode code points. A request body is valid UTF-8 of at most 4 MiB.
    A 401 has the code `account_deleted` when the token's account was deleted, `account_lost` when it is newer than
    the backup that this database was restored from, and `unauthorized` otherwise.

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

  /auth/providers:
    get:
      operationId: listSocialProviders
      tags: [social]
      security: []
      responses:
        '200':
          description: The configured OpenID Connect providers, in display order.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/SocialProvider' } }
        default: { $ref: '#/components/responses/Error' }

  /auth/social/start:
    post:
      operationId: startSocialSignIn
      tags: [social]
      description: Issues a nonce for ten minutes. Fails with `unknown_provider` (400) or `provider_unavailable` (503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [provider]
              properties:
                provider: { $ref: '#/components/schemas/SocialProviderId' }
      responses:
        '200':
          description: The authorization request, to which the app adds `state` and its PKCE challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SocialAuthorizationRequest' }
        default: { $ref: '#/components/responses/Error' }

  /auth/social/callback:
    get:
      operationId: relaySocialCallback
      tags: [social]
      description: The redirect URI to register with providers. It passes on only `code`, `state` and `error`.
      security: []
      parameters:
        - { name: code, in: query, schema: { type: string, maxLength: 4096 } }
        - { name: state, in: query, schema: { type: string, maxLength: 200 } }
        - { name: error, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '303': { $ref: '#/components/responses/AppRedirect' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: relaySocialFormCallback
      tags: [social]
      description: The same relay for providers that use `response_mode=form_post`.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                code: { type: string, maxLength: 4096 }
                state: { type: string, maxLength: 200 }
                error: { type: string, maxLength: 200 }
      responses:
        '303': { $ref: '#/components/responses/AppRedirect' }
        default: { $ref: '#/components/responses/Error' }

  /auth/social/exchange:
    post:
      operationId: exchangeSocialCode
      tags: [social]
      description: |
        Redeems an authorization code with the client secret. Fails with `invalid_nonce`, `invalid_grant` or
        `invalid_identity_token` (400), or `provider_unavailable` (503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [provider, code, codeVerifier, nonce]
              properties:
                provider: { $ref: '#/components/schemas/SocialProviderId' }
                code: { type: string, minLength: 1, maxLength: 4096 }
                codeVerifier: { type: string, pattern: '^[A-Za-z0-9._~-]{43,128}$' }
                nonce: { $ref: '#/components/schemas/SocialNonce' }
      responses:
        '200':
          description: The identity token for `POST /auth/social`.
          content:
            application/json:
              schema:
                type: object
                required: [idToken]
                properties:
                  idToken: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /auth/social:
    post:
      operationId: signInWithIdentityToken
      tags: [social]
      description: |
        Spends the nonce and starts a session. An identity seen for the first time joins or creates the account of
        its verified e-mail address. Fails with `invalid_nonce`, `invalid_identity_token` or `email_not_verified` (400).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [provider, idToken, nonce]
              properties:
                provider: { $ref: '#/components/schemas/SocialProviderId' }
                idToken: { type: string, maxLength: 16384 }
                nonce: { $ref: '#/components/schemas/SocialNonce' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /account:
    get:
      operationId: getAccount
      tags: [account]
      responses:
        '200': { $ref: '#/components/responses/CurrentAccount' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      tags: [account]
      description: Revokes every session, stops messages and frees the address at once. A job then purges the data.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /account/phone/code:
    post:
      operationId: requestPhoneCode
      tags: [account]
      description: |
        Sends a one-time code to a Korean mobile number, within the limits of sign-in codes. Fails with
        `invalid_phone` (400), `messaging_unavailable` (503, no gateway) or `message_not_sent` (503),
        and with `too_many_requests_today` (429) after 20 codes for one account.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone, language]
              properties:
                phone: { $ref: '#/components/schemas/MobileNumber' }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }

  /account/phone/verify:
    post:
      operationId: verifyPhoneCode
      tags: [account]
      description: Replaces the account's number with the verified one. Fails like `/auth/verify`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone, code]
              properties:
                phone: { $ref: '#/components/schemas/MobileNumber' }
                code: { $ref: '#/components/schemas/OneTimeCode' }
      responses:
        '200': { $ref: '#/components/responses/CurrentAccount' }
        default: { $ref: '#/components/responses/Error' }

  /account/phone:
    delete:
      operationId: deletePhone
      tags: [account]
      description: Removes the number, opts out of the summary and withdraws consent.
      responses:
        '200': { $ref: '#/components/responses/CurrentAccount' }
        default: { $ref: '#/components/responses/Error' }

  /account/summary:
    put:
      operationId: putSummaryPreferences
      tags: [account]
      description: |
        Withdrawing consent also opts out. Opting in fails with `phone_not_verified` (409) or
        `messaging_unavailable` (503).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [optIn, hasConsent, language]
              properties:
                optIn: { type: boolean }
                hasConsent: { type: boolean }
                language:
                  description: The device's language, used while the `settings` record names none.
                  allOf: [{ $ref: '#/components/schemas/Language' }]
      responses:
        '200': { $ref: '#/components/responses/CurrentAccount' }
        default: { $ref: '#/components/responses/Error' }

  /account/summary/preview:
    get:
      operationId: getSummaryPreview
      tags: [account]
      parameters:
        - { name: language, in: query, required: true, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The message that today's synced records produce.
          content:
            application/json:
              schema:
                type: object
                required: [text]
                properties:
                  text: { type: string, nullable: true, description: Null when the summary would be skipped. }
        default: { $ref: '#/components/responses/Error' }

  /account/push-token:
    put:
      operationId: putPushToken
      tags: [account]
      description: Attaches the device's token to this session, replacing an earlier one. It ends with the session.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, platform]
              properties:
                token: { type: string, pattern: '^[!-~]+$', maxLength: 1024, example: 'f3a9c2' }
                platform: { type: string, enum: [ios, android] }
      responses:
        '204': { description: The token is registered. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePushToken
      tags: [account]
      responses:
        '204': { description: This session has no token. }
        default: { $ref: '#/components/responses/Error' }

  /account/data-copy:
    get:
      operationId: getDataCopy
      tags: [account]
      responses:
        '200': { $ref: '#/components/responses/CurrentDataCopy' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestDataCopy
      tags: [account]
      description: |
        Starts building a JSON archive. Fails with `storage_unavailable` (503), or with `too_many_requests_today`
        (429) after five in a day.
      responses:
        '202': { $ref: '#/components/responses/CurrentDataCopy' }
        default: { $ref: '#/components/responses/Error' }

  /open:
    get:
      operationId: getLandingPage
      tags: [summary]
      description: The page behind the summary's https link. Its button opens `duedam://home`.
      security: []
      parameters:
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: A static page.
          content:
            text/html:
              schema: { type: string }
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
    CurrentAccount:
      description: The account's current state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Account' }
    CurrentDataCopy:
      description: The state of the latest archive.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/DataCopy' }
    AppRedirect:
      description: Sends the browser to `duedam://sign-in`.
      headers:
        Location: { required: true, schema: { type: string } }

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

    SocialProviderId: { type: string, pattern: '^[a-z0-9-]{1,40}$', example: kakao }
    SocialNonce: { type: string, pattern: '^[!-~]{1,100}$', example: 'N4WQ7B2ZK6XH3TDV5RJY2MCF7A' }

    SocialProvider:
      type: object
      required: [id, label]
      properties:
        id: { $ref: '#/components/schemas/SocialProviderId' }
        label: { type: string }

    SocialAuthorizationRequest:
      type: object
      required: [authorizationEndpoint, clientId, redirectUri, scopes, nonce, extraParams]
      properties:
        authorizationEndpoint: { type: string }
        clientId: { type: string }
        redirectUri: { type: string }
        scopes: { type: array, items: { type: string } }
        nonce: { $ref: '#/components/schemas/SocialNonce' }
        extraParams: { type: object, additionalProperties: { type: string } }

    MobileNumber:
      type: string
      description: Hyphens, spaces and +82 are accepted.
      maxLength: 50
      example: 010-1234-5678

    Account:
      type: object
      required: [capabilities, phone, summaryOptIn, summaryConsentAt, lastSummary]
      properties:
        capabilities: { $ref: '#/components/schemas/Capabilities' }
        phone: { type: string, nullable: true, description: The verified number in E.164 form. }
        summaryOptIn: { type: boolean }
        summaryConsentAt: { type: string, format: date-time, nullable: true }
        lastSummary:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/SummaryLog' }]

    Capabilities:
      type: object
      description: Which optional services this server is configured with.
      required: [messaging, push, dataCopy]
      properties:
        messaging: { type: boolean }
        push: { type: boolean }
        dataCopy: { type: boolean }

    SummaryLog:
      type: object
      required: [date, sentAt, result, channel, errorCode]
      properties:
        date: { type: string, example: '2027-06-15' }
        sentAt: { type: string, format: date-time }
        result: { type: string, enum: [sent, failed, skipped], x-go-type: string }
        channel: { type: string, enum: [message, push, null], nullable: true, x-go-type: string }
        errorCode:
          type: string
          nullable: true
          description: |
            Why the message failed, also when the push fallback succeeded: `gateway_error`, `gateway_timeout`,
            `recipient_gone` or `interrupted`.

    DataCopy:
      type: object
      required: [status, url, expiresAt]
      properties:
        status: { type: string, enum: [none, pending, ready, failed], x-go-type: string }
        url: { type: string, nullable: true, description: Downloads the archive without a session. }
        expiresAt: { type: string, format: date-time, nullable: true, description: When `url` stops working. }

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
