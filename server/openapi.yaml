openapi: 3.0.3
info:
  title: Creasebook API
  version: 1.0.0
paths:
  /achievements:
    get:
      operationId: achievements_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
        description: 'Default: the caller.'
      tags:
      - achievements
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAchievementList'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts:
    get:
      operationId: alerts_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - alerts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/recovery:
    post:
      operationId: auth_recovery_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '202':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/recovery/verify:
    post:
      operationId: auth_recovery_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecoveryVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecoveryConflict'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/session:
    post:
      operationId: auth_session_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: auth_session_destroy
      tags:
      - auth
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /changes:
    get:
      operationId: changes_retrieve
      description: Download an owner's changes after cursor.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          minimum: 0
          default: 0
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
        description: 'Default: the caller.'
      tags:
      - changes
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangesResponse'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /devices:
    post:
      operationId: devices_create
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /exports:
    post:
      operationId: exports_create
      tags:
      - exports
      security:
      - accessToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /exports/{id}:
    get:
      operationId: exports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /exports/{id}/file:
    get:
      operationId: exports_file_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /games:
    get:
      operationId: games_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
        description: 'Default: the caller.'
      - in: query
        name: seasonId
        schema:
          type: string
          format: uuid
      tags:
      - games
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGameList'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: games_create
      tags:
      - games
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameWriteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /games/{id}:
    get:
      operationId: games_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - games
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: games_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - games
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameWriteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: games_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - games
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGameWriteRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: games_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - games
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: health_retrieve
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: me_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserUpdateRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: me_destroy
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/credentials:
    get:
      operationId: me_credentials_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceCredentialList'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/credentials/{id}:
    delete:
      operationId: me_credentials_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/email:
    post:
      operationId: me_email_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '202':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/email/verify:
    post:
      operationId: me_email_verify_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailVerificationRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /seasons:
    get:
      operationId: seasons_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
        description: 'Default: the caller.'
      tags:
      - seasons
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSeasonList'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: seasons_create
      tags:
      - seasons
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeasonWriteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Season'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /seasons/{id}:
    get:
      operationId: seasons_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - seasons
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Season'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: seasons_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - seasons
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeasonWriteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Season'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: seasons_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - seasons
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSeasonWriteRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Season'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: seasons_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - seasons
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shares:
    get:
      operationId: shares_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - shares
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShareLinkList'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: shares_create
      tags:
      - shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shares/{id}:
    delete:
      operationId: shares_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shares
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shares/redeem:
    post:
      operationId: shares_redeem_create
      tags:
      - shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedemptionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shots:
    get:
      operationId: shots_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: gameId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shots
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShotEventList'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: shots_create
      tags:
      - shots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShotEventWriteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShotEvent'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shots/{id}:
    get:
      operationId: shots_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shots
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShotEvent'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: shots_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShotEventWriteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShotEvent'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: shots_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedShotEventWriteRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShotEvent'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: shots_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shots
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync:
    post:
      operationId: sync_create
      description: Upload records and deletions, and download the changes after cursor.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    Achievement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        badgeKey:
          $ref: '#/components/schemas/BadgeKey'
        gameId:
          type: string
          format: uuid
          description: The first game that reached the tier.
        earnedAt:
          type: string
          format: date-time
          description: startAt of that game.
        value:
          type: integer
          description: The tier or, for shutout, the number of saves.
      required:
      - badgeKey
      - earnedAt
      - gameId
      - id
      - ownerId
      - value
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        badgeKey:
          type: string
        gameId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - badgeKey
      - createdAt
      - gameId
      - id
      - ownerId
      - ownerName
    ApiError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    BadgeKey:
      enum:
      - shutout
      - save_streak_10
      - save_streak_25
      - save_streak_50
      - career_saves_100
      - career_saves_500
      - career_saves_1000
      - games_played_10
      - games_played_50
      - games_played_100
      - career_shutouts_1
      - career_shutouts_5
      - career_shutouts_10
      type: string
    CatchingHand:
      enum:
      - left
      - right
      type: string
    ChangesResponse:
      type: object
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        seasons:
          type: array
          items:
            $ref: '#/components/schemas/Season'
        games:
          type: array
          items:
            $ref: '#/components/schemas/GameWithShots'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
      required:
      - cursor
      - deletions
      - games
      - hasMore
      - seasons
    Deletion:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/DeletionType'
        id:
          type: string
          format: uuid
      required:
      - id
      - type
    DeletionType:
      enum:
      - season
      - game
      type: string
    DeletionUploadRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/RecordType'
        id:
          type: string
          format: uuid
        shotIds:
          type: array
          items:
            type: string
            format: uuid
          description: 'For a game: the ids of the shots that it had when the user
            confirmed the deletion.'
      required:
      - id
      - type
    DeviceCredential:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
          nullable: true
          readOnly: true
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          description: When the phone last requested an access token.
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastUsedAt
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          type: string
          minLength: 1
          description: The phone's operating system, such as ios or android.
          maxLength: 20
      required:
      - platform
      - token
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    EmailVerificationRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        currentEmailCode:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
    Export:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ExportStatus'
      required:
      - id
      - status
    ExportStatus:
      enum:
      - pending
      - ready
      - failed
      type: string
    Game:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        seasonId:
          type: string
          format: uuid
        opponent:
          type: string
          maxLength: 40
        startAt:
          type: string
          format: date-time
        homeAway:
          $ref: '#/components/schemas/HomeAway'
        periodLengthMin:
          type: integer
          maximum: 30
          minimum: 1
        periodCount:
          $ref: '#/components/schemas/PeriodCount'
        status:
          $ref: '#/components/schemas/GameStatus'
        result:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/GameResult'
          - $ref: '#/components/schemas/Null'
        minutesPlayed:
          type: number
          format: double
          maximum: 240
          minimum: 0
          nullable: true
        shots:
          type: integer
          readOnly: true
        saves:
          type: integer
          readOnly: true
        goalsAgainst:
          type: integer
          readOnly: true
      required:
      - goalsAgainst
      - homeAway
      - id
      - minutesPlayed
      - opponent
      - ownerId
      - periodCount
      - periodLengthMin
      - result
      - saves
      - seasonId
      - shots
      - startAt
      - status
      - updatedAt
    GameResult:
      enum:
      - win
      - loss
      - tie
      - otl
      type: string
    GameStatus:
      enum:
      - scheduled
      - live
      - final
      type: string
    GameUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        seasonId:
          type: string
          format: uuid
        opponent:
          type: string
          minLength: 1
          maxLength: 40
        startAt:
          type: string
          format: date-time
        homeAway:
          $ref: '#/components/schemas/HomeAway'
        periodLengthMin:
          type: integer
          maximum: 30
          minimum: 1
        periodCount:
          $ref: '#/components/schemas/PeriodCount'
        status:
          $ref: '#/components/schemas/GameStatus'
        result:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/GameResult'
          - $ref: '#/components/schemas/Null'
        minutesPlayed:
          type: number
          format: double
          maximum: 240
          minimum: 0
          nullable: true
      required:
      - homeAway
      - id
      - opponent
      - seasonId
      - startAt
      - updatedAt
    GameWithShots:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        seasonId:
          type: string
          format: uuid
        opponent:
          type: string
          maxLength: 40
        startAt:
          type: string
          format: date-time
        homeAway:
          $ref: '#/components/schemas/HomeAway'
        periodLengthMin:
          type: integer
          maximum: 30
          minimum: 1
        periodCount:
          $ref: '#/components/schemas/PeriodCount'
        status:
          $ref: '#/components/schemas/GameStatus'
        result:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/GameResult'
          - $ref: '#/components/schemas/Null'
        minutesPlayed:
          type: number
          format: double
          maximum: 240
          minimum: 0
          nullable: true
        shots:
          type: integer
          readOnly: true
        saves:
          type: integer
          readOnly: true
        goalsAgainst:
          type: integer
          readOnly: true
        shotEvents:
          type: array
          items:
            $ref: '#/components/schemas/ShotEvent'
      required:
      - goalsAgainst
      - homeAway
      - id
      - minutesPlayed
      - opponent
      - ownerId
      - periodCount
      - periodLengthMin
      - result
      - saves
      - seasonId
      - shotEvents
      - shots
      - startAt
      - status
      - updatedAt
    GameWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        seasonId:
          type: string
          format: uuid
        opponent:
          type: string
          minLength: 1
          maxLength: 40
        startAt:
          type: string
          format: date-time
        homeAway:
          $ref: '#/components/schemas/HomeAway'
        periodLengthMin:
          type: integer
          maximum: 30
          minimum: 1
        periodCount:
          $ref: '#/components/schemas/PeriodCount'
        status:
          $ref: '#/components/schemas/GameStatus'
        result:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/GameResult'
          - $ref: '#/components/schemas/Null'
        minutesPlayed:
          type: number
          format: double
          maximum: 240
          minimum: 0
          nullable: true
      required:
      - homeAway
      - opponent
      - seasonId
      - startAt
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HomeAway:
      enum:
      - home
      - away
      type: string
    InviteRequest:
      type: object
      properties:
        relation:
          $ref: '#/components/schemas/Relation'
      required:
      - relation
    NetZone:
      enum:
      - glove_high
      - glove_low
      - blocker_high
      - blocker_low
      - five_hole
      type: string
    'Null':
      enum:
      - null
    Outcome:
      enum:
      - save
      - goal
      type: string
    PaginatedAchievementList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Achievement'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAlertList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedDeviceCredentialList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeviceCredential'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedGameList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Game'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedSeasonList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Season'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedShareLinkList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ShareLink'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedShotEventList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ShotEvent'
        next:
          type: string
          format: uri
          nullable: true
    PatchedGameWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        seasonId:
          type: string
          format: uuid
        opponent:
          type: string
          minLength: 1
          maxLength: 40
        startAt:
          type: string
          format: date-time
        homeAway:
          $ref: '#/components/schemas/HomeAway'
        periodLengthMin:
          type: integer
          maximum: 30
          minimum: 1
        periodCount:
          $ref: '#/components/schemas/PeriodCount'
        status:
          $ref: '#/components/schemas/GameStatus'
        result:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/GameResult'
          - $ref: '#/components/schemas/Null'
        minutesPlayed:
          type: number
          format: double
          maximum: 240
          minimum: 0
          nullable: true
    PatchedSeasonWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
    PatchedShotEventWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        gameId:
          type: string
          format: uuid
        period:
          $ref: '#/components/schemas/Period'
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
          description: x and y are both null if the location is unknown.
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
          description: x and y are both null if the location is unknown.
        outcome:
          $ref: '#/components/schemas/Outcome'
        shotType:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ShotType'
          - $ref: '#/components/schemas/Null'
        netZone:
          nullable: true
          description: Null unless outcome is goal.
          oneOf:
          - $ref: '#/components/schemas/NetZone'
          - $ref: '#/components/schemas/Null'
        deviceId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
    Period:
      enum:
      - '1'
      - '2'
      - '3'
      - OT
      type: string
    PeriodCount:
      enum:
      - 2
      - 3
      type: integer
    ProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
        role:
          $ref: '#/components/schemas/Role'
      required:
      - displayName
      - role
    RecordType:
      enum:
      - season
      - game
      - shot
      type: string
    RecoverableAccount:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 40
        role:
          $ref: '#/components/schemas/Role'
        id:
          type: string
          format: uuid
      required:
      - displayName
      - id
      - role
    RecoveryConflict:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/RecoverableAccount'
          description: Present with account_choice_required.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    RecoveryVerificationRequest:
      type: object
      properties:
        deviceSecret:
          type: string
          minLength: 1
          pattern: ^[0-9a-fA-F]{64}$
        deviceName:
          type: string
          minLength: 1
          maxLength: 60
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        userId:
          type: string
          format: uuid
      required:
      - code
      - deviceSecret
      - email
    RedemptionRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 6
          maxLength: 6
      required:
      - code
    Rejection:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/RejectionCode'
        message:
          type: string
        type:
          $ref: '#/components/schemas/RecordType'
        id:
          type: string
          description: Empty if the id of the item was not printable text.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - id
      - message
      - type
    RejectionCode:
      enum:
      - validation_failed
      - id_conflict
      - parent_deleted
      - record_deleted
      - parent_missing
      - deletion_conflict
      - limit_exceeded
      type: string
    Relation:
      enum:
      - parent
      - coach
      - trainer
      type: string
    ReminderLeadHours:
      enum:
      - 0
      - 1
      - 3
      - 24
      type: integer
    Role:
      enum:
      - goaltender
      - viewer
      type: string
    Season:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 40
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - endDate
      - id
      - name
      - ownerId
      - startDate
      - updatedAt
    SeasonUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 40
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - endDate
      - id
      - name
      - startDate
      - updatedAt
    SeasonWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
      required:
      - endDate
      - name
      - startDate
    Session:
      type: object
      properties:
        accessToken:
          type: string
          readOnly: true
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - user
    ShareLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        ownerCatchingHand:
          $ref: '#/components/schemas/CatchingHand'
        viewerId:
          type: string
          format: uuid
          nullable: true
        viewerName:
          type: string
          nullable: true
        relation:
          $ref: '#/components/schemas/Relation'
        code:
          type: string
        status:
          $ref: '#/components/schemas/ShareLinkStatus'
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
      - id
      - ownerCatchingHand
      - ownerId
      - ownerName
      - relation
      - status
      - viewerId
      - viewerName
    ShareLinkStatus:
      enum:
      - pending
      - active
      - revoked
      type: string
    ShotEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        gameId:
          type: string
          format: uuid
        period:
          $ref: '#/components/schemas/Period'
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
          description: x and y are both null if the location is unknown.
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
          description: x and y are both null if the location is unknown.
        outcome:
          $ref: '#/components/schemas/Outcome'
        shotType:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ShotType'
          - $ref: '#/components/schemas/Null'
        netZone:
          nullable: true
          description: Null unless outcome is goal.
          oneOf:
          - $ref: '#/components/schemas/NetZone'
          - $ref: '#/components/schemas/Null'
        deviceId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - deviceId
      - gameId
      - id
      - netZone
      - outcome
      - ownerId
      - period
      - shotType
      - updatedAt
      - x
      - y
    ShotEventUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        gameId:
          type: string
          format: uuid
        period:
          $ref: '#/components/schemas/Period'
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
          description: x and y are both null if the location is unknown.
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
          description: x and y are both null if the location is unknown.
        outcome:
          $ref: '#/components/schemas/Outcome'
        shotType:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ShotType'
          - $ref: '#/components/schemas/Null'
        netZone:
          nullable: true
          description: Null unless outcome is goal.
          oneOf:
          - $ref: '#/components/schemas/NetZone'
          - $ref: '#/components/schemas/Null'
        deviceId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - gameId
      - id
      - outcome
      - period
      - updatedAt
      - x
      - y
    ShotEventWriteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        gameId:
          type: string
          format: uuid
        period:
          $ref: '#/components/schemas/Period'
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
          description: x and y are both null if the location is unknown.
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
          description: x and y are both null if the location is unknown.
        outcome:
          $ref: '#/components/schemas/Outcome'
        shotType:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ShotType'
          - $ref: '#/components/schemas/Null'
        netZone:
          nullable: true
          description: Null unless outcome is goal.
          oneOf:
          - $ref: '#/components/schemas/NetZone'
          - $ref: '#/components/schemas/Null'
        deviceId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - gameId
      - outcome
      - period
      - x
      - y
    ShotType:
      enum:
      - wrist
      - slap
      - snap
      - backhand
      - deflection
      - rebound
      - breakaway
      - penalty_shot
      type: string
    SignInRequest:
      type: object
      properties:
        deviceSecret:
          type: string
          minLength: 1
          pattern: ^[0-9a-fA-F]{64}$
        deviceName:
          type: string
          minLength: 1
          maxLength: 60
        profile:
          $ref: '#/components/schemas/ProfileRequest'
      required:
      - deviceSecret
    SyncRequest:
      type: object
      properties:
        cursor:
          type: integer
          minimum: 0
          default: 0
        seasons:
          type: array
          items:
            $ref: '#/components/schemas/SeasonUploadRequest'
        games:
          type: array
          items:
            $ref: '#/components/schemas/GameUploadRequest'
        shots:
          type: array
          items:
            $ref: '#/components/schemas/ShotEventUploadRequest'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/DeletionUploadRequest'
    SyncResponse:
      type: object
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        seasons:
          type: array
          items:
            $ref: '#/components/schemas/Season'
        games:
          type: array
          items:
            $ref: '#/components/schemas/GameWithShots'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
      required:
      - cursor
      - deletions
      - games
      - hasMore
      - rejections
      - seasons
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        email:
          type: string
          nullable: true
          readOnly: true
        catchingHand:
          $ref: '#/components/schemas/CatchingHand'
        pushEnabled:
          type: boolean
        reminderLeadHours:
          $ref: '#/components/schemas/ReminderLeadHours'
        achievementAlerts:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - achievementAlerts
      - catchingHand
      - createdAt
      - displayName
      - email
      - id
      - pushEnabled
      - reminderLeadHours
      - role
    UserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
        catchingHand:
          $ref: '#/components/schemas/CatchingHand'
        pushEnabled:
          type: boolean
        reminderLeadHours:
          $ref: '#/components/schemas/ReminderLeadHours'
        achievementAlerts:
          type: boolean
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
