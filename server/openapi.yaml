openapi: 3.0.3
info:
  title: Machikoe API
  version: 1.0.0
  description: |
    The contract between the Machikoe app and its server.

    - Lengths count Unicode code points after trimming.
    - Every error is an RFC 9457 problem with a stable `code`.
    - Public reads carry an `ETag` and answer `If-None-Match` with 304. While the
      database is unreachable they are served from memory with `X-Stale-Since`.
    - A `staffSession` scope is the lowest role that may call the operation.

paths:
  /broadcasts:
    get:
      operationId: listBroadcasts
      summary: List published broadcasts, newest first, 20 a page
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - { name: category, in: query, schema: { $ref: '#/components/schemas/BroadcastCategory' } }
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BroadcastPage' }
        default: { $ref: '#/components/responses/Problem' }
  /broadcasts/withdrawn:
    get:
      operationId: listWithdrawnBroadcasts
      summary: List the 1,000 most recently withdrawn broadcasts, so that devices can forget them
      responses:
        '200':
          description: The withdrawn broadcasts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WithdrawnBroadcastList' }
        default: { $ref: '#/components/responses/Problem' }
  /broadcasts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getBroadcast
      summary: Get a published broadcast
      description: A draft is a 404. A withdrawn broadcast is a 410 with the code `broadcast_withdrawn`.
      responses:
        '200':
          description: The broadcast
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Broadcast' }
        default: { $ref: '#/components/responses/Problem' }
  /evacuation-orders:
    get:
      operationId: listEvacuationOrders
      summary: List the active evacuation orders
      responses:
        '200':
          description: The active orders
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EvacuationOrderList' }
        default: { $ref: '#/components/responses/Problem' }
  /shelters:
    get:
      operationId: listShelters
      summary: List every shelter and disaster-response base
      responses:
        '200':
          description: The shelters
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShelterList' }
        default: { $ref: '#/components/responses/Problem' }
  /hazard-maps:
    get:
      operationId: listHazardMaps
      summary: List the newest hazard map of each kind
      responses:
        '200':
          description: The hazard maps
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HazardMapList' }
        default: { $ref: '#/components/responses/Problem' }
  /files/audio/{name}:
    get:
      operationId: getAudioFile
      summary: Download the audio of a published broadcast, with Range support
      parameters:
        - $ref: '#/components/parameters/FileName'
      responses:
        '200':
          $ref: '#/components/responses/File'
        default: { $ref: '#/components/responses/Problem' }
  /files/hazard-maps/{name}:
    get:
      operationId: getHazardMapFile
      summary: Download a hazard map, with Range support
      parameters:
        - $ref: '#/components/parameters/FileName'
      responses:
        '200':
          $ref: '#/components/responses/File'
        default: { $ref: '#/components/responses/Problem' }
  /weather:
    get:
      operationId: getWeather
      summary: Get the town's active weather notices
      description: With no stored notices and no answer from the agency, a 502 with the code `upstream_unavailable`.
      responses:
        '200':
          description: The active notices
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeatherReport' }
        default: { $ref: '#/components/responses/Problem' }
  /outages:
    get:
      operationId: getOutages
      summary: Get the town's power outages
      description: A provider failure is a 502 with the code `upstream_unavailable`. A town with no provider gets a 404.
      responses:
        '200':
          description: The outages
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OutageSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications:
    get:
      operationId: listNotifications
      summary: List the notifications of the last 24 hours and of active orders
      description: Withdrawn broadcasts and superseded orders are left out.
      parameters:
        - $ref: '#/components/parameters/Language'
      responses:
        '200':
          description: The notifications
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Problem' }
  /live:
    get:
      operationId: connectLive
      summary: Open the WebSocket on which the server sends one `LiveEvent` a text message
      parameters:
        - $ref: '#/components/parameters/Language'
      responses:
        '101':
          description: The connection is open
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveEvent' }
        default: { $ref: '#/components/responses/Problem' }
  /events:
    post:
      operationId: recordAnalyticsEvents
      summary: Record screen views
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnalyticsEventBatch' }
      responses:
        '204': { description: Recorded }
        default: { $ref: '#/components/responses/Problem' }
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      responses:
        '200': { description: Running }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report whether the database is reachable
      responses:
        '200': { description: Ready }
        default: { $ref: '#/components/responses/Problem' }

  /staff/session:
    post:
      operationId: createSession
      summary: Sign in for 30 days
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The session
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffSession' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: getSessionUser
      summary: Get the signed-in user
      security: [{ staffSession: [editor] }]
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffUser' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSession
      summary: Sign out and revoke the token
      security: [{ staffSession: [editor] }]
      responses:
        '204': { description: Signed out }
        default: { $ref: '#/components/responses/Problem' }
  /staff/password:
    put:
      operationId: changePassword
      summary: Change the signed-in user's password and end their other sessions
      description: A wrong `currentPassword` is a 422 with the code `incorrect_password`.
      security: [{ staffSession: [editor] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: Changed }
        default: { $ref: '#/components/responses/Problem' }
  /staff/password-resets:
    post:
      operationId: requestPasswordReset
      summary: Mail a one-time code
      description: The response is the same whether or not the address has an account. Without SMTP, a 501 with the code `mail_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Problem' }
  /staff/password-resets/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a password with the code from an invitation or a reset
      description: A wrong, used or expired code and an unknown address are the same 422 with the code `invalid_code`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '204': { description: The password is set }
        default: { $ref: '#/components/responses/Problem' }
  /staff/users:
    get:
      operationId: listStaffUsers
      summary: List staff accounts
      security: [{ staffSession: [admin] }]
      responses:
        '200':
          description: The accounts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffUserList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: inviteStaffUser
      summary: Create an account and mail its one-time code
      description: An active account without a password is invited again. Any other existing address is a 409 with the code `email_taken`.
      security: [{ staffSession: [admin] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffInvitation' }
      responses:
        '201':
          description: The new account
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffInvitationResult' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/users/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: updateStaffUser
      summary: Change a role, deactivate or reactivate
      description: Removing the last active admin is a 409 with the code `last_admin`.
      security: [{ staffSession: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffUserUpdate' }
      responses:
        '200':
          description: The account
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffUser' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/audit-log:
    get:
      operationId: listAuditEntries
      summary: List staff actions, newest first
      security: [{ staffSession: [admin] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/system-status:
    get:
      operationId: getSystemStatus
      summary: Get feed freshness and the number of connected devices
      security: [{ staffSession: [editor] }]
      responses:
        '200':
          description: The status
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SystemStatus' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/broadcasts:
    get:
      operationId: listStaffBroadcasts
      summary: List broadcasts of every status, newest first
      security: [{ staffSession: [editor] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/BroadcastStatus' } }
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBroadcastPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createBroadcast
      summary: Save a draft or publish
      security: [{ staffSession: [editor] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BroadcastInput' }
      responses:
        '201':
          description: The broadcast
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBroadcast' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/broadcasts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getStaffBroadcast
      summary: Get a broadcast of any status
      security: [{ staffSession: [editor] }]
      responses:
        '200':
          description: The broadcast
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBroadcast' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateBroadcast
      summary: Edit a broadcast or publish a draft
      description: |
        Editing a published broadcast never pushes. When the Japanese text changes, a
        translation that is sent back unchanged is removed as outdated.
      security: [{ staffSession: [editor] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BroadcastUpdate' }
      responses:
        '200':
          description: The broadcast
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBroadcast' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteBroadcast
      summary: Delete a draft
      security: [{ staffSession: [editor] }]
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Problem' }
  /staff/broadcasts/{id}/withdraw:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: withdrawBroadcast
      summary: Withdraw a published broadcast
      description: The broadcast of an active order is a 409 with the code `order_active`.
      security: [{ staffSession: [editor] }]
      responses:
        '200':
          description: The broadcast
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBroadcast' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/broadcasts/{id}/audio:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: uploadBroadcastAudio
      summary: Attach or replace the audio (MP3 or M4A, at most 10 MB), leaving `version` as it is
      security: [{ staffSession: [editor] }]
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '200':
          description: The broadcast
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBroadcast' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteBroadcastAudio
      summary: Remove the audio
      security: [{ staffSession: [editor] }]
      responses:
        '200':
          description: The broadcast
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffBroadcast' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/broadcast-templates:
    get:
      operationId: listBroadcastTemplates
      summary: List the templates and their parameters
      security: [{ staffSession: [editor] }]
      responses:
        '200':
          description: The templates
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BroadcastTemplateList' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/broadcast-templates/{templateId}/render:
    post:
      operationId: renderBroadcastTemplate
      summary: Render a template in every language without saving it
      security: [{ staffSession: [editor] }]
      parameters:
        - { name: templateId, in: path, required: true, schema: { type: string } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TemplateArguments' }
      responses:
        '200':
          description: The text to publish
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BroadcastContent' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/evacuation-orders:
    get:
      operationId: listStaffEvacuationOrders
      summary: List the active orders with their delivery counts
      security: [{ staffSession: [editor] }]
      responses:
        '200':
          description: The active orders
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffEvacuationOrderList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: issueEvacuationOrder
      summary: Issue or raise an order, and open shelters
      description: A district's level is never lowered by this operation.
      security: [{ staffSession: [editor] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderIssueInput' }
      responses:
        '201':
          description: The new state
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderActionResult' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/evacuation-orders/lower:
    post:
      operationId: lowerEvacuationOrder
      summary: Lower the level of an active order
      security: [{ staffSession: [editor] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderLowerInput' }
      responses:
        '200':
          description: The new state
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderActionResult' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/evacuation-orders/lift:
    post:
      operationId: liftEvacuationOrder
      summary: Lift an order, or retract one that was issued in error
      description: A district without an active order is a 409 with the code `no_active_order`.
      security: [{ staffSession: [editor] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderLiftInput' }
      responses:
        '200':
          description: The new state
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderActionResult' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/evacuation-orders/preview:
    post:
      operationId: previewEvacuationOrder
      summary: Render an order action in every language without applying it
      security: [{ staffSession: [editor] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderPreviewInput' }
      responses:
        '200':
          description: The text that the action would publish
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPreview' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/shelters:
    post:
      operationId: createShelter
      summary: Add a shelter
      security: [{ staffSession: [editor] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShelterInput' }
      responses:
        '201':
          description: The shelter
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shelter' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/shelters/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: updateShelter
      summary: Edit a shelter's details
      security: [{ staffSession: [editor] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShelterUpdate' }
      responses:
        '200':
          description: The shelter
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shelter' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteShelter
      summary: Delete a shelter
      security: [{ staffSession: [editor] }]
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Problem' }
  /staff/shelters/status:
    post:
      operationId: setShelterStatus
      summary: Open, close or set the occupancy of shelters, leaving `version` as it is
      security: [{ staffSession: [editor] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShelterStatusInput' }
      responses:
        '200':
          description: The changed shelters
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShelterList' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/shelters/import-preview:
    post:
      operationId: previewShelterImport
      summary: Report what importing a CSV or XLSX file (at most 5 MB and 5,000 rows) would change
      security: [{ staffSession: [editor] }]
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '200':
          description: One entry a data row
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShelterImportReport' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/shelters/import:
    post:
      operationId: importShelters
      summary: Import a CSV or XLSX file in one transaction, leaving out the rows marked `skip`
      security: [{ staffSession: [editor] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '200':
          description: One entry a data row
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShelterImportReport' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/hazard-maps:
    get:
      operationId: listHazardMapVersions
      summary: List every version of every hazard map, newest first
      security: [{ staffSession: [editor] }]
      responses:
        '200':
          description: The versions
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HazardMapList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: uploadHazardMap
      summary: Publish a new version (PDF, PNG or JPEG, at most 30 MB)
      security: [{ staffSession: [editor] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - { name: kind, in: query, required: true, schema: { $ref: '#/components/schemas/HazardMapKind' } }
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '201':
          description: The new version
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HazardMap' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/hazard-maps/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteHazardMap
      summary: Delete one version, which makes the one before it current
      security: [{ staffSession: [editor] }]
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    staffSession: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    FileName: { name: name, in: path, required: true, schema: { type: string } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }
    Language:
      name: language
      in: query
      description: The language of alert text. Japanese when absent or not translated.
      schema: { $ref: '#/components/schemas/Language' }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A replay returns the original response. The same key with another body is a 422 with the code `idempotency_key_reused`.
      schema: { type: string, minLength: 1, maxLength: 128 }

  requestBodies:
    FileUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary }

  responses:
    Problem:
      description: An error
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    File:
      description: The file
      content:
        application/octet-stream:
          schema: { type: string, format: binary }

  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          description: Stable and in snake case, such as `validation_failed` or `version_conflict`.
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          type: string
          description: The dotted path in the request body, such as `translations.en.title`.
        code:
          type: string
          description: The rule that failed, such as `required` or `too_long`.
        parameter:
          type: string
          description: The rule's limit or subject, such as `80`.

    Language:
      type: string
      enum: [ja, en, zh-Hans, zh-Hant, ko, pt, vi, es, fr, tl]
    Hazard:
      type: string
      enum: [flood, landslide, earthquake]
    LocalizedText:
      type: object
      required: [title, body]
      properties:
        title: { type: string, minLength: 1, maxLength: 80 }
        body: { type: string, minLength: 1, maxLength: 2000 }
    LocalizedTextMap:
      type: object
      description: Keyed by `Language`.
      additionalProperties: { $ref: '#/components/schemas/LocalizedText' }
    LocalizedNameMap:
      type: object
      description: Keyed by `Language`.
      additionalProperties: { type: string, maxLength: 200 }

    BroadcastCategory:
      type: string
      enum: [emergency, evacuation, general]
    BroadcastStatus:
      type: string
      enum: [draft, published, withdrawn]
    BroadcastContent:
      type: object
      required: [titleJa, bodyJa, category, translations]
      properties:
        titleJa: { type: string, minLength: 1, maxLength: 80 }
        bodyJa: { type: string, minLength: 1, maxLength: 2000 }
        category: { $ref: '#/components/schemas/BroadcastCategory' }
        translations: { $ref: '#/components/schemas/LocalizedTextMap' }
    OrderStatus:
      type: string
      description: Whether what an order action announced still holds for all, some or none of its districts.
      enum: [current, partlySuperseded, superseded, retracted]
    BroadcastRecord:
      allOf:
        - $ref: '#/components/schemas/BroadcastContent'
        - type: object
          required: [id, status, audioUrl, audioDurationSec, updatedAt, correctedAt]
          properties:
            id: { type: string, format: uuid }
            status: { $ref: '#/components/schemas/BroadcastStatus' }
            audioUrl:
              type: string
              nullable: true
              description: A path on this server.
            audioDurationSec: { type: number, format: double }
            updatedAt: { type: string, format: date-time }
            correctedAt:
              type: string
              format: date-time
              nullable: true
              description: When the text last changed after publication.
            orderStatus: { $ref: '#/components/schemas/OrderStatus' }
            orderLevel: { $ref: '#/components/schemas/OrderLevel' }
          description: Only the broadcast of an order action has `orderStatus`. That of a lifting has no `orderLevel`.
    Broadcast:
      allOf:
        - $ref: '#/components/schemas/BroadcastRecord'
        - type: object
          required: [airedAt]
          properties:
            airedAt: { type: string, format: date-time }
    BroadcastPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Broadcast' } }
        nextCursor: { type: string, nullable: true }
        recentRevision:
          type: string
          description: On the unfiltered first page only. It changes whenever any of the newest 100 broadcasts does.
    WithdrawnBroadcastList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string, format: uuid } }
    StaffBroadcast:
      allOf:
        - $ref: '#/components/schemas/BroadcastRecord'
        - type: object
          required: [airedAt, version, sendPush, sentDeviceCount]
          properties:
            airedAt: { type: string, format: date-time, nullable: true }
            version: { type: integer }
            sendPush: { type: boolean }
            sentDeviceCount:
              type: integer
              nullable: true
              description: The connected devices that the push was written to. Null until one is sent.
    StaffBroadcastPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffBroadcast' } }
        nextCursor: { type: string, nullable: true }
    BroadcastInput:
      type: object
      required: [titleJa, bodyJa, category, status, sendPush]
      properties:
        titleJa: { type: string, minLength: 1, maxLength: 80 }
        bodyJa: { type: string, minLength: 1, maxLength: 2000 }
        category: { $ref: '#/components/schemas/BroadcastCategory' }
        status: { $ref: '#/components/schemas/BroadcastStatus' }
        sendPush: { type: boolean }
        translations: { $ref: '#/components/schemas/LocalizedTextMap' }
    BroadcastUpdate:
      allOf:
        - $ref: '#/components/schemas/BroadcastInput'
        - type: object
          required: [version]
          properties:
            version:
              type: integer
              description: The version that was read. Another one is a 409 with the code `version_conflict`.
            confirmedLanguages:
              type: array
              description: The translations to keep although they are unchanged and the Japanese text is not.
              items: { $ref: '#/components/schemas/Language' }

    BroadcastTemplate:
      type: object
      required: [id, category, names, parameters]
      properties:
        id: { type: string }
        category: { $ref: '#/components/schemas/BroadcastCategory' }
        names: { $ref: '#/components/schemas/LocalizedNameMap' }
        parameters: { type: array, items: { $ref: '#/components/schemas/TemplateParameter' } }
    TemplateParameter:
      type: string
      description: The name of a property of `TemplateArguments` that the template requires.
      enum: [districtIds, shelterIds, startsAt, endsAt]
    BroadcastTemplateList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BroadcastTemplate' } }
    TemplateArguments:
      type: object
      properties:
        districtIds: { type: array, items: { type: string } }
        shelterIds: { type: array, items: { type: string, format: uuid } }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }

    OrderLevel:
      type: integer
      enum: [3, 4, 5]
    OrderRevision:
      type: integer
      format: int64
      description: |
        Grows with every order action. A request that carries `revision` is a 409 with
        the code `version_conflict` when the state has moved on.
    EvacuationOrder:
      type: object
      description: The districts for which one action's level is active.
      required: [level, hazard, districtIds, issuedAt, broadcastId]
      properties:
        level: { $ref: '#/components/schemas/OrderLevel' }
        hazard: { $ref: '#/components/schemas/Hazard' }
        districtIds: { type: array, items: { type: string } }
        issuedAt: { type: string, format: date-time }
        broadcastId: { type: string, format: uuid }
    EvacuationOrderList:
      type: object
      required: [items, revision]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EvacuationOrder' } }
        revision: { $ref: '#/components/schemas/OrderRevision' }
    StaffEvacuationOrder:
      allOf:
        - $ref: '#/components/schemas/EvacuationOrder'
        - type: object
          required: [sentDeviceCount]
          properties:
            sentDeviceCount: { type: integer, nullable: true }
    StaffEvacuationOrderList:
      type: object
      required: [items, revision]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffEvacuationOrder' } }
        revision: { $ref: '#/components/schemas/OrderRevision' }
    OrderIssueInput:
      type: object
      required: [level, hazard, districtIds, shelterIds]
      properties:
        level: { $ref: '#/components/schemas/OrderLevel' }
        hazard: { $ref: '#/components/schemas/Hazard' }
        districtIds: { type: array, items: { type: string } }
        shelterIds: { type: array, items: { type: string, format: uuid } }
        revision: { $ref: '#/components/schemas/OrderRevision' }
    OrderLowerInput:
      type: object
      required: [level, hazard, districtIds]
      properties:
        level: { $ref: '#/components/schemas/OrderLevel' }
        hazard: { $ref: '#/components/schemas/Hazard' }
        districtIds: { type: array, items: { type: string } }
        revision: { $ref: '#/components/schemas/OrderRevision' }
    OrderLiftInput:
      type: object
      required: [hazard, districtIds, reason]
      properties:
        hazard: { $ref: '#/components/schemas/Hazard' }
        districtIds: { type: array, items: { type: string } }
        reason: { $ref: '#/components/schemas/OrderLiftReason' }
        revision: { $ref: '#/components/schemas/OrderRevision' }
    OrderLiftReason:
      type: string
      description: '`issuedInError` restores the level that each district had before.'
      enum: [ended, issuedInError]
    OrderPreviewInput:
      type: object
      description: Exactly one action.
      properties:
        issue: { $ref: '#/components/schemas/OrderIssueInput' }
        lower: { $ref: '#/components/schemas/OrderLowerInput' }
        lift: { $ref: '#/components/schemas/OrderLiftInput' }
    OrderPreview:
      type: object
      required: [notifications, broadcasts, revision]
      properties:
        notifications: { $ref: '#/components/schemas/LocalizedTextMap' }
        broadcasts: { $ref: '#/components/schemas/LocalizedTextMap' }
        revision: { $ref: '#/components/schemas/OrderRevision' }
    OrderActionResult:
      type: object
      required: [broadcastId, orders]
      properties:
        broadcastId: { type: string, format: uuid }
        orders: { $ref: '#/components/schemas/EvacuationOrderList' }

    ShelterType:
      type: string
      enum: [shelter, base]
    ShelterDesignation:
      type: string
      enum: [emergencySite, residentialShelter, welfareShelter]
    ShelterFacility:
      type: string
      enum: [stepFree, accessibleToilet, pets, generator]
    ShelterOccupancy:
      type: string
      enum: [available, crowded, full]
    ShelterInput:
      type: object
      required: [nameJa, nameKana, names, addressJa, districtId, type, designations, lat, lon, capacity, hazards, facilities]
      properties:
        nameJa: { type: string, minLength: 1, maxLength: 200 }
        nameKana: { type: string, maxLength: 200 }
        names: { $ref: '#/components/schemas/LocalizedNameMap' }
        addressJa: { type: string, maxLength: 200 }
        districtId: { type: string, nullable: true }
        type: { $ref: '#/components/schemas/ShelterType' }
        designations: { type: array, items: { $ref: '#/components/schemas/ShelterDesignation' } }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        capacity: { type: integer, nullable: true, minimum: 0, maximum: 10000 }
        hazards: { type: array, items: { $ref: '#/components/schemas/Hazard' } }
        facilities: { type: array, items: { $ref: '#/components/schemas/ShelterFacility' } }
    ShelterUpdate:
      allOf:
        - $ref: '#/components/schemas/ShelterInput'
        - type: object
          required: [version]
          properties:
            version:
              type: integer
              description: The version that was read. Another one is a 409 with the code `version_conflict`.
    ShelterDetails:
      description: A shelter without its status, as the app's bundled snapshot holds it.
      allOf:
        - $ref: '#/components/schemas/ShelterInput'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    Shelter:
      allOf:
        - $ref: '#/components/schemas/ShelterDetails'
        - type: object
          required: [isOpen, statusUpdatedAt, updatedAt, version]
          properties:
            isOpen: { type: boolean }
            occupancy: { $ref: '#/components/schemas/ShelterOccupancy' }
            statusUpdatedAt: { type: string, format: date-time, nullable: true }
            updatedAt: { type: string, format: date-time }
            version: { type: integer }
    ShelterList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shelter' } }
    ShelterStatusInput:
      type: object
      description: Closing clears the occupancy. Opening without `occupancy` keeps that of a shelter that is already open.
      required: [shelterIds, isOpen]
      properties:
        shelterIds: { type: array, items: { type: string, format: uuid } }
        isOpen: { type: boolean }
        occupancy: { $ref: '#/components/schemas/ShelterOccupancy' }
    ShelterImportReport:
      type: object
      required: [rows, ignoredColumns, ignoredSheets]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ShelterImportRow' } }
        ignoredColumns: { type: array, items: { type: string } }
        ignoredSheets: { type: array, items: { type: string } }
    ShelterImportRow:
      type: object
      required: [rowNumber, nameJa, action, changedFields, problems]
      properties:
        rowNumber:
          type: integer
          description: As a spreadsheet shows it, counting from 1.
        nameJa: { type: string }
        action: { $ref: '#/components/schemas/ShelterImportAction' }
        shelter: { $ref: '#/components/schemas/ShelterInput' }
        changedFields: { type: array, items: { type: string } }
        problems: { type: array, items: { $ref: '#/components/schemas/ShelterImportProblem' } }
    ShelterImportAction:
      type: string
      enum: [add, update, unchanged, skip]
    ShelterImportProblem:
      type: object
      required: [code, column, value]
      properties:
        code: { $ref: '#/components/schemas/ShelterImportProblemCode' }
        column: { type: string }
        value:
          type: string
          description: The cell's text. For `duplicate`, the number of the earlier row.
    ShelterImportProblemCode:
      type: string
      enum:
        - extra_cells
        - missing_value
        - too_long
        - invalid_coordinate
        - outside_town
        - duplicate
        - unreadable_capacity
        - oversized_capacity
        - doubtful_flag
        - restricted_admission

    HazardMapKind:
      type: string
      enum: [landslide, earthquake]
    HazardMap:
      type: object
      required: [id, kind, fileUrl, fileType, sizeBytes, version, updatedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/HazardMapKind' }
        fileUrl:
          type: string
          description: A path on this server, ending in `.pdf`, `.png` or `.jpg`.
        fileType: { type: string, enum: [pdf, image] }
        sizeBytes: { type: integer, format: int64 }
        version:
          type: integer
          description: Never reused within a kind.
        updatedAt: { type: string, format: date-time }
    HazardMapList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HazardMap' } }

    WeatherLevel:
      type: string
      enum: [advisory, warning, danger, emergency]
    WeatherSource:
      type: string
      description: '`backup` means stored notices that the agency has not confirmed lately.'
      enum: [agency, backup]
    WeatherNotice:
      type: object
      required: [id, code, codeSpace, level, alertLevel, event, issuedAt, expiresAt, text, source]
      properties:
        id: { type: string }
        code:
          type: string
          description: The agency's code, unique only within `codeSpace`.
        codeSpace: { type: string, enum: [weather, river] }
        level: { $ref: '#/components/schemas/WeatherLevel' }
        alertLevel:
          type: integer
          nullable: true
          description: 2 to 5, for the notices that have a level number.
        event:
          type: string
          description: The agency's Japanese name.
        riverName: { type: string }
        issuedAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time, nullable: true }
        text: { type: string }
        source: { $ref: '#/components/schemas/WeatherSource' }
    WeatherReport:
      type: object
      required: [items, source, fetchedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WeatherNotice' } }
        source: { $ref: '#/components/schemas/WeatherSource' }
        fetchedAt: { type: string, format: date-time }
    OutageArea:
      type: object
      required: [name, households, restoreEta]
      properties:
        name: { type: string }
        households: { type: integer }
        restoreEta:
          type: string
          nullable: true
          description: The operator's own text.
    OutageSummary:
      type: object
      required: [fetchedAt, totalHouseholds, areas, sourceUrl]
      properties:
        fetchedAt: { type: string, format: date-time }
        totalHouseholds: { type: integer }
        areas: { type: array, items: { $ref: '#/components/schemas/OutageArea' } }
        sourceUrl: { type: string }

    NotificationPriority:
      type: string
      description: A lifting is `normal` although its category is `emergency`.
      enum: [alarm, normal]
    PushPayload:
      type: object
      required: [type, id, category]
      properties:
        type: { type: string, enum: [broadcast] }
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/BroadcastCategory' }
    PushNotification:
      type: object
      required: [notificationId, payload, title, body, priority, createdAt]
      properties:
        notificationId: { type: string, format: uuid }
        payload: { $ref: '#/components/schemas/PushPayload' }
        title: { type: string }
        body: { type: string }
        priority: { $ref: '#/components/schemas/NotificationPriority' }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PushNotification' } }
        evacuationOrders: { $ref: '#/components/schemas/EvacuationOrderList' }
    Resource:
      type: string
      enum: [broadcasts, evacuationOrders, shelters, hazardMaps, weather, outages, notifications]
    LiveEvent:
      type: object
      description: |
        - `heartbeat`: the connection is alive.
        - `sync`: events may have been missed, so the device synchronises.
        - `notification`: has `notification`, and `evacuationOrders` when it announces an order action.
        - `resourceChanged`: has `resource`, and the property of that name where there is one.
      required: [type]
      properties:
        type: { type: string, enum: [heartbeat, sync, notification, resourceChanged] }
        notification: { $ref: '#/components/schemas/PushNotification' }
        resource: { $ref: '#/components/schemas/Resource' }
        evacuationOrders: { $ref: '#/components/schemas/EvacuationOrderList' }
        weather: { $ref: '#/components/schemas/WeatherReport' }
        outages: { $ref: '#/components/schemas/OutageSummary' }

    AnalyticsEvent:
      type: object
      required: [deviceId, screen, language]
      properties:
        deviceId: { type: string, format: uuid }
        screen: { type: string, minLength: 1, maxLength: 40 }
        language: { $ref: '#/components/schemas/Language' }
    AnalyticsEventBatch:
      type: object
      required: [items]
      properties:
        items:
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/AnalyticsEvent' }

    StaffRole:
      type: string
      enum: [editor, admin]
    StaffUser:
      type: object
      required: [uid, email, role, isActive, hasPassword, version]
      properties:
        uid: { type: string, format: uuid }
        email: { type: string, maxLength: 254 }
        role: { $ref: '#/components/schemas/StaffRole' }
        isActive: { type: boolean }
        hasPassword:
          type: boolean
          description: False until an invitation is accepted.
        version: { type: integer }
    StaffUserList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffUser' } }
    StaffUserUpdate:
      type: object
      required: [role, isActive, version]
      properties:
        role: { $ref: '#/components/schemas/StaffRole' }
        isActive: { type: boolean }
        version: { type: integer }
    StaffInvitation:
      type: object
      required: [email, role]
      properties:
        email: { type: string, maxLength: 254 }
        role: { $ref: '#/components/schemas/StaffRole' }
    StaffInvitationResult:
      type: object
      required: [user, isMailConfigured]
      properties:
        user: { $ref: '#/components/schemas/StaffUser' }
        isMailConfigured:
          type: boolean
          description: When false no code was sent, and the password is set on the command line.
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string }
        deviceToken:
          type: string
          description: From this device's last session. It exempts the attempt from the limits that strangers can exhaust.
    StaffSession:
      type: object
      required: [token, deviceToken, expiresAt, user]
      properties:
        token: { type: string }
        deviceToken:
          type: string
          description: Kept after sign-out and sent with the next sign-in. It grants no access.
        expiresAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/StaffUser' }
    NewPassword:
      type: string
      description: At most 72 bytes in UTF-8.
      minLength: 12
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    PasswordResetConfirmation:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    AuditAction:
      type: string
      enum:
        - session.create
        - session.delete
        - password.change
        - password.reset
        - user.create
        - user.invite
        - user.accept_invitation
        - user.promote
        - user.demote
        - user.deactivate
        - user.reactivate
        - broadcast.save_draft
        - broadcast.publish
        - broadcast.edit
        - broadcast.withdraw
        - broadcast.delete
        - broadcast.attach_audio
        - broadcast.remove_audio
        - order.issue
        - order.lower
        - order.lift
        - order.retract
        - shelter.create
        - shelter.update
        - shelter.delete
        - shelter.import
        - shelter.open
        - shelter.close
        - shelter.set_occupancy
        - hazard_map.upload
        - hazard_map.delete
    AuditEntry:
      type: object
      required: [id, occurredAt, actorEmail, action, summary]
      properties:
        id: { type: string, format: uuid }
        occurredAt: { type: string, format: date-time }
        actorEmail:
          type: string
          description: Empty for the command line.
        action: { $ref: '#/components/schemas/AuditAction' }
        summary:
          type: string
          description: What was acted on, such as a title or a name.
    AuditEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }
    FeedStatus:
      type: object
      required: [state, lastSuccessAt, failingSince]
      properties:
        state: { type: string, enum: [current, stale, failing, neverFetched, notConfigured] }
        lastSuccessAt: { type: string, format: date-time, nullable: true }
        failingSince: { type: string, format: date-time, nullable: true }
    SystemStatus:
      type: object
      required: [connectedDeviceCount, draftCount, weather, outages]
      properties:
        connectedDeviceCount: { type: integer }
        draftCount: { type: integer }
        weather: { $ref: '#/components/schemas/FeedStatus' }
        outages: { $ref: '#/components/schemas/FeedStatus' }
