openapi: 3.0.3
info:
  title: Bleibe API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountInputRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteAccount
      description: Deletes the account with its rows and files, and anonymises its
        applications.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/export:
    get:
      operationId: exportAccount
      description: The user's rows as JSON files, with their photos and documents.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/listings:
    get:
      operationId: listOwnListings
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: state
        schema:
          enum:
          - draft
          - pending
          - published
          - rejected
          - closed
          type: string
          minLength: 1
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /applications:
    get:
      operationId: listApplications
      description: The user's own applications, the most recently changed first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: statusGroup
        schema:
          enum:
          - waiting
          - invited
          - decided
          type: string
          minLength: 1
      tags:
      - applications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplicationPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createApplication
      description: Send an application. A repeat with the same letter answers 200
        with the existing one.
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApplicationInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /applications/{application_id}:
    get:
      operationId: getApplication
      description: 'Has no side effect: the lister''s app sends the status `viewed`
        on opening it.'
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
        required: true
      tags:
      - applications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateApplication
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedApplicationUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /applications/{application_id}/messages:
    get:
      operationId: listMessages
      description: The application's thread, the newest first. Has no side effect.
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      tags:
      - applications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createMessage
      description: Send a message. A repeated `clientId` answers 200 with the existing
        message.
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /applications/{application_id}/messages/read:
    post:
      operationId: markMessagesRead
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkerRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /applications/{application_id}/reply-translation:
    post:
      operationId: translateReply
      description: Translate an unsent reply into German. Sends nothing.
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Translation'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /applications/{application_id}/seen:
    post:
      operationId: markApplicationSeen
      description: Clear the seeker's `hasUnseenStatusChange`.
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
        required: true
      tags:
      - applications
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /applications/{application_id}/viewing:
    post:
      operationId: answerViewing
      description: Confirm or decline the viewing time as the seeker.
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ViewingAnswerInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: proposeViewing
      description: Set the viewing time as the lister. Invites the seeker if not yet
        invited.
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
        required: true
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ViewingInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/request-code:
    post:
      operationId: requestSignInCode
      description: Mails a six-digit code that is valid for 10 minutes.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeInputRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes this session and closes its WebSocket. Other devices stay
        signed in.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: Exchanges the code for a session token. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationInputRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /badges:
    get:
      operationId: getBadges
      tags:
      - badges
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Badges'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /billing/purchases:
    post:
      operationId: reportPurchase
      description: Records a purchase, a renewal or a restored purchase. It is safe
        to repeat.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocks:
    get:
      operationId: listBlocks
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createBlock
      tags:
      - blocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocks/{block_id}:
    delete:
      operationId: deleteBlock
      parameters:
      - in: path
        name: block_id
        schema:
          type: string
        required: true
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cities:
    get:
      operationId: listCities
      description: Lists the 20 best matches for a name or postcode, or the largest
        cities for no query.
      parameters:
      - in: query
        name: country
        schema:
          enum:
          - DE
          - AT
          - CH
          type: string
          minLength: 1
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - cities
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CityPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /city-stats:
    get:
      operationId: getCityStats
      parameters:
      - in: query
        name: cityId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      - in: query
        name: type
        schema:
          enum:
          - flat
          - room
          - sublet
          type: string
          minLength: 1
        required: true
      tags:
      - city-stats
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CityStats'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /commute-places:
    get:
      operationId: listCommutePlaces
      description: Lists all of the user's places, in one page. Places outlast a Plus
        subscription.
      tags:
      - commute-places
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommutePlacePage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createCommutePlace
      tags:
      - commute-places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommutePlaceInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommutePlace'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /commute-places/{place_id}:
    patch:
      operationId: updateCommutePlace
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
        required: true
      tags:
      - commute-places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCommutePlaceInputRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommutePlace'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteCommutePlace
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
        required: true
      tags:
      - commute-places
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /documents:
    get:
      operationId: listDocuments
      description: All of the user's documents, in one page.
      tags:
      - documents
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createDocument
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /documents/{document_id}:
    delete:
      operationId: deleteDocument
      parameters:
      - in: path
        name: document_id
        schema:
          type: string
        required: true
      tags:
      - documents
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /documents/{document_id}/file:
    get:
      operationId: getDocumentFile
      description: Serves a document to its owner, and to a lister whose access has
        not ended.
      parameters:
      - in: path
        name: document_id
        schema:
          type: string
        required: true
      tags:
      - documents
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Answers 200 while the database is reachable, and 503 otherwise.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /letters:
    post:
      operationId: createLetter
      description: Write a personal letter with the model. Answers 402 if the quota
        is used up.
      tags:
      - letters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LetterInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeneratedLetter'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings:
    get:
      operationId: listListings
      parameters:
      - in: query
        name: availableFrom
        schema:
          type: string
          format: date
        description: Available on or before this date, and not ended by then.
      - in: query
        name: cityId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
      - in: query
        name: country
        schema:
          enum:
          - DE
          - AT
          - CH
          type: string
          minLength: 1
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: markerLat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: Limits the list to one map marker.
      - in: query
        name: markerLng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: maxWarmRent
        schema:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
      - in: query
        name: minArea
        schema:
          type: number
          format: double
          maximum: 500
          minimum: 0
      - in: query
        name: minRooms
        schema:
          type: number
          format: double
          maximum: 20
          minimum: 1
      - in: query
        name: radiusKm
        schema:
          type: number
          format: double
          maximum: 100
          minimum: 0.1
        description: Around `lat` and `lng`. The default is 10.
      - in: query
        name: registration
        schema:
          type: boolean
        description: False does not filter.
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - warmRent
          - distance
          type: string
          default: newest
          minLength: 1
      - in: query
        name: type
        schema:
          type: array
          items:
            enum:
            - flat
            - room
            - sublet
            type: string
          maxItems: 3
        description: Repeat the parameter for several types.
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createListing
      description: Creates a draft. A repeat with the same content answers with the
        existing draft.
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingInputRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{listing_id}:
    get:
      operationId: getListing
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateListing
      description: A change to a published listing sends it back to review.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedListingInputRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteListing
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{listing_id}/applications:
    get:
      operationId: listListingApplications
      description: 'The applications to an own listing: priority first, then the oldest
        first.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      - in: query
        name: status
        schema:
          enum:
          - sent
          - viewed
          - invited
          - declined
          - accepted
          - withdrawn
          type: string
          minLength: 1
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{listing_id}/applications/decline:
    post:
      operationId: declineApplications
      description: Decline several applications. Ids that are not open in this inbox
        are skipped.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeclineInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeclineResult'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{listing_id}/close:
    post:
      operationId: closeListing
      description: Close an own listing and decline its open applications.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{listing_id}/commute:
    get:
      operationId: listCommutes
      description: Estimates the commute to each of the user's places. Answers 402
        without Plus.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommutePage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{listing_id}/standard-letter:
    get:
      operationId: getStandardLetter
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Letter'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{listing_id}/submit:
    post:
      operationId: submitListing
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/checks:
    post:
      operationId: checkListing
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OfferInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferChecks'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/map:
    get:
      operationId: getListingMap
      parameters:
      - in: query
        name: availableFrom
        schema:
          type: string
          format: date
        description: Available on or before this date, and not ended by then.
      - in: query
        name: cityId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
      - in: query
        name: country
        schema:
          enum:
          - DE
          - AT
          - CH
          type: string
          minLength: 1
      - in: query
        name: east
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: maxWarmRent
        schema:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
      - in: query
        name: minArea
        schema:
          type: number
          format: double
          maximum: 500
          minimum: 0
      - in: query
        name: minRooms
        schema:
          type: number
          format: double
          maximum: 20
          minimum: 1
      - in: query
        name: north
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: radiusKm
        schema:
          type: number
          format: double
          maximum: 100
          minimum: 0.1
        description: Around `lat` and `lng`. The default is 10.
      - in: query
        name: registration
        schema:
          type: boolean
        description: False does not filter.
      - in: query
        name: south
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: type
        schema:
          type: array
          items:
            enum:
            - flat
            - room
            - sublet
            type: string
          maxItems: 3
        description: Repeat the parameter for several types.
      - in: query
        name: west
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingMap'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: createMedia
      description: Stores a photo or document. One that nothing references is deleted
        after a day.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaFile'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/photos/{storage_key}/{variant}.jpg:
    get:
      operationId: getPhoto
      description: Serves a photo to whoever has its unguessable URL.
      parameters:
      - in: path
        name: storage_key
        schema:
          type: string
          pattern: ^[0-9a-f]{32}$
        required: true
      - in: path
        name: variant
        schema:
          type: string
          pattern: ^full|card$
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/listings:
    get:
      operationId: listReviewQueue
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      tags:
      - moderation
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/listings/{listing_id}/approve:
    post:
      operationId: approveListing
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/listings/{listing_id}/reject:
    post:
      operationId: rejectListing
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/listings/{listing_id}/signals:
    get:
      operationId: getReviewSignals
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - moderation
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewSignals'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/reports:
    get:
      operationId: listReportQueue
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      tags:
      - moderation
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/reports/{report_id}/dismiss:
    post:
      operationId: dismissReport
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
        required: true
      tags:
      - moderation
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/reports/{report_id}/suspend:
    post:
      operationId: suspendAccount
      description: Takes down the account's listings. It can no longer post, apply
        or write.
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SanctionInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/reports/{report_id}/take-down:
    post:
      operationId: takeDownListing
      description: Closes the listing, ends its owner's document access and warns
        its applicants.
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SanctionInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{notification_id}/read:
    post:
      operationId: markNotificationRead
      parameters:
      - in: path
        name: notification_id
        schema:
          type: string
        required: true
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkNotificationsReadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator-links:
    get:
      operationId: getOperatorLinks
      description: A route that needs no session and ignores the Authorization header.
      tags:
      - operator-links
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorLinks'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /postcodes/{country}/{postcode}:
    get:
      operationId: listPostcodePlaces
      description: Lists a postcode's cities, the largest first. An unknown postcode
        has none.
      parameters:
      - in: path
        name: country
        schema:
          type: string
          enum:
          - AT
          - CH
          - DE
        required: true
      - in: path
        name: postcode
        schema:
          type: string
        required: true
      tags:
      - postcodes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlacePage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profile:
    get:
      operationId: getProfile
      tags:
      - profile
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateProfile
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileFieldsRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports:
    post:
      operationId: createReport
      description: Answers 200 if the user's report on this subject is still open.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /saved-listings:
    get:
      operationId: listSavedListings
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      tags:
      - saved-listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedListingPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /saved-listings/{listing_id}:
    put:
      operationId: saveListing
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - saved-listings
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unsaveListing
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
        required: true
      tags:
      - saved-listings
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /saved-searches:
    get:
      operationId: listSavedSearches
      description: Lists all of the user's searches in one page, the newest first.
      tags:
      - saved-searches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearchPage'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createSavedSearch
      description: Answers 200 with the existing search if one has the same filters.
      tags:
      - saved-searches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedSearchInputRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /saved-searches/{search_id}:
    patch:
      operationId: updateSavedSearch
      parameters:
      - in: path
        name: search_id
        schema:
          type: string
        required: true
      tags:
      - saved-searches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSavedSearchUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteSavedSearch
      parameters:
      - in: path
        name: search_id
        schema:
          type: string
        required: true
      tags:
      - saved-searches
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /translations:
    post:
      operationId: createTranslation
      description: Translate a text that the user can read into the account's language.
      tags:
      - translations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TranslationInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Translation'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        email:
          type: string
        displayName:
          type: string
          nullable: true
          readOnly: true
        language:
          $ref: '#/components/schemas/LanguageEnum'
        isModerator:
          type: boolean
        plan:
          allOf:
          - $ref: '#/components/schemas/PlanEnum'
          readOnly: true
        planExpiresAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        remainingQuota:
          type: integer
          nullable: true
          readOnly: true
          description: AI letters left this month; null if unlimited.
        monthlyQuota:
          type: integer
          nullable: true
          readOnly: true
        photoLimit:
          type: integer
          readOnly: true
        isLetterWriterAvailable:
          type: boolean
          readOnly: true
        isTranslatorAvailable:
          type: boolean
          readOnly: true
        suspensionReason:
          type: string
          nullable: true
          readOnly: true
          description: Null unless the account is suspended.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - email
      - id
      - isLetterWriterAvailable
      - isModerator
      - isTranslatorAvailable
      - language
      - monthlyQuota
      - photoLimit
      - plan
      - planExpiresAt
      - remainingQuota
      - suspensionReason
    Applicant:
      type: object
      description: The seeker's profile as it was at sending.
      properties:
        occupation:
          type: string
          nullable: true
          maxLength: 100
        employer:
          type: string
          nullable: true
          maxLength: 100
        netIncomeMonthly:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        currency:
          allOf:
          - $ref: '#/components/schemas/CurrencyEnum'
          nullable: true
        householdAdults:
          type: integer
          maximum: 20
          minimum: 1
          nullable: true
        householdChildren:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        pets:
          type: boolean
          nullable: true
        smoker:
          type: boolean
          nullable: true
        moveInDate:
          type: string
          format: date
          nullable: true
        bio:
          type: string
          nullable: true
          maxLength: 600
        displayName:
          type: string
      required:
      - bio
      - currency
      - displayName
      - employer
      - householdAdults
      - householdChildren
      - moveInDate
      - netIncomeMonthly
      - occupation
      - pets
      - smoker
    Application:
      type: object
      description: The fields that every representation of an application has.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        listingId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        status:
          $ref: '#/components/schemas/ApplicationStatus'
        priority:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: The latest status change.
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/ApplicationAction'
          readOnly: true
        viewing:
          allOf:
          - $ref: '#/components/schemas/Viewing'
          nullable: true
          readOnly: true
          description: Null once the application has ended.
        hasThread:
          type: boolean
          readOnly: true
        unreadMessageCount:
          type: integer
        listing:
          $ref: '#/components/schemas/AppliedListing'
        listerNote:
          type: string
          nullable: true
          description: The note of the latest change.
        hasUnseenStatusChange:
          type: boolean
          readOnly: true
          description: Always false for the lister.
        statusGroup:
          allOf:
          - $ref: '#/components/schemas/StatusGroupEnum'
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/ApplicationRole'
          readOnly: true
          description: The requesting user's side.
        applicant:
          allOf:
          - $ref: '#/components/schemas/Applicant'
          nullable: true
          description: Null once anonymised.
        letterDe:
          type: string
          nullable: true
          description: Null once anonymised.
        letterSource:
          $ref: '#/components/schemas/LetterSourceEnum'
        isListingAvailable:
          type: boolean
          readOnly: true
        isListingTakenDown:
          type: boolean
          readOnly: true
        noteWarnings:
          type: array
          items:
            $ref: '#/components/schemas/TextSignal'
          readOnly: true
          description: The payment signals in the lister's notes, for the seeker.
        blockId:
          type: string
          nullable: true
          readOnly: true
          description: The requesting user's block of the other party.
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
        sharedDocIds:
          type: array
          items:
            type: string
          readOnly: true
        sharedDocuments:
          type: array
          items:
            $ref: '#/components/schemas/Document'
          description: Empty once the access has ended.
        hasDocumentAccess:
          type: boolean
        documentAccessEndsAt:
          type: string
          format: date-time
        hasIdOnFile:
          type: boolean
          readOnly: true
          description: The seeker's profile holds an ID, shared or not.
      required:
      - allowedActions
      - applicant
      - blockId
      - createdAt
      - documentAccessEndsAt
      - hasDocumentAccess
      - hasIdOnFile
      - hasThread
      - hasUnseenStatusChange
      - id
      - isListingAvailable
      - isListingTakenDown
      - letterDe
      - letterSource
      - listerNote
      - listing
      - listingId
      - noteWarnings
      - priority
      - role
      - sharedDocIds
      - sharedDocuments
      - status
      - statusGroup
      - timeline
      - unreadMessageCount
      - updatedAt
      - viewing
    ApplicationAction:
      enum:
      - view
      - invite
      - decline
      - accept
      - withdraw
      - share_documents
      - propose_viewing
      type: string
    ApplicationCard:
      type: object
      description: The fields that every representation of an application has.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        listingId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        status:
          $ref: '#/components/schemas/ApplicationStatus'
        priority:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: The latest status change.
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/ApplicationAction'
          readOnly: true
        viewing:
          allOf:
          - $ref: '#/components/schemas/Viewing'
          nullable: true
          readOnly: true
          description: Null once the application has ended.
        hasThread:
          type: boolean
          readOnly: true
        unreadMessageCount:
          type: integer
        listing:
          $ref: '#/components/schemas/AppliedListing'
        listerNote:
          type: string
          nullable: true
          description: The note of the latest change.
        hasUnseenStatusChange:
          type: boolean
          readOnly: true
          description: Always false for the lister.
        statusGroup:
          allOf:
          - $ref: '#/components/schemas/StatusGroupEnum'
          readOnly: true
      required:
      - allowedActions
      - createdAt
      - hasThread
      - hasUnseenStatusChange
      - id
      - listerNote
      - listing
      - listingId
      - priority
      - status
      - statusGroup
      - unreadMessageCount
      - updatedAt
      - viewing
    ApplicationCounts:
      type: object
      properties:
        all:
          type: integer
        waiting:
          type: integer
        invited:
          type: integer
        decided:
          type: integer
      required:
      - all
      - decided
      - invited
      - waiting
    ApplicationInputRequest:
      type: object
      properties:
        listingId:
          type: string
          pattern: ^[0-9]{1,18}$
        letterDe:
          type: string
          minLength: 1
          maxLength: 5000
        letterSource:
          $ref: '#/components/schemas/LetterSourceEnum'
        sharedDocIds:
          type: array
          items:
            type: string
            pattern: ^[0-9]{1,18}$
          maxItems: 30
      required:
      - letterDe
      - letterSource
      - listingId
      - sharedDocIds
    ApplicationPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApplicationCard'
        counts:
          $ref: '#/components/schemas/ApplicationCounts'
      required:
      - counts
      - nextCursor
      - results
    ApplicationRole:
      enum:
      - seeker
      - lister
      type: string
    ApplicationStatus:
      enum:
      - sent
      - viewed
      - invited
      - declined
      - accepted
      - withdrawn
      type: string
    ApplicationTargetStatus:
      enum:
      - viewed
      - invited
      - declined
      - accepted
      - withdrawn
      type: string
    AppliedListing:
      type: object
      description: The listing as it was at sending.
      properties:
        type:
          $ref: '#/components/schemas/HomeType'
        country:
          $ref: '#/components/schemas/CountryEnum'
        city:
          type: string
        localizedCity:
          type: string
          readOnly: true
        postcode:
          type: string
        district:
          type: string
          nullable: true
        street:
          type: string
          nullable: true
          description: Null once the lister has deleted their account.
        areaM2:
          type: number
          format: double
        rooms:
          type: number
          format: double
        coldRent:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        utilities:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        warmRent:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        currency:
          $ref: '#/components/schemas/CurrencyEnum'
        availableFrom:
          type: string
          format: date
        availableUntil:
          type: string
          format: date
          nullable: true
        coverPhoto:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
      required:
      - areaM2
      - availableFrom
      - availableUntil
      - city
      - coldRent
      - country
      - coverPhoto
      - currency
      - district
      - localizedCity
      - postcode
      - rooms
      - street
      - type
      - utilities
      - warmRent
    ApprovalRequest:
      type: object
      properties:
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: The revision that the moderator saw.
      required:
      - revision
    Badges:
      type: object
      properties:
        unseenStatusChangeCount:
          type: integer
        newApplicationCount:
          type: integer
        unreadSeekerMessageCount:
          type: integer
        unreadListerMessageCount:
          type: integer
        unreadNotificationCount:
          type: integer
      required:
      - newApplicationCount
      - unreadListerMessageCount
      - unreadNotificationCount
      - unreadSeekerMessageCount
      - unseenStatusChangeCount
    Block:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        name:
          type: string
          description: An applicant's name, or the address of a lister's home.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - name
    BlockInputRequest:
      type: object
      properties:
        applicationId:
          type: string
          pattern: ^[0-9]{1,18}$
          description: Its other party is blocked.
      required:
      - applicationId
    BlockPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
      required:
      - nextCursor
      - results
    BoundingBox:
      type: object
      properties:
        south:
          type: number
          format: double
        west:
          type: number
          format: double
        north:
          type: number
          format: double
        east:
          type: number
          format: double
      required:
      - east
      - north
      - south
      - west
    Change:
      type: object
      description: 'Values are text: a decimal number, an ISO date, `true` or `false`,
        or the text itself.'
      properties:
        field:
          $ref: '#/components/schemas/FieldEnum'
        before:
          type: string
          nullable: true
        after:
          type: string
          nullable: true
      required:
      - after
      - before
      - field
    City:
      type: object
      description: A city. `name` is the local one, and `localizedName` is in the
        user's language.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        name:
          type: string
        localizedName:
          type: string
          readOnly: true
        namesByLanguage:
          type: object
          additionalProperties:
            type: string
          description: The names that differ from `name`, to show a stored city in
            another language.
        country:
          $ref: '#/components/schemas/CountryEnum'
        region:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - country
      - id
      - lat
      - lng
      - localizedName
      - name
      - namesByLanguage
      - region
    CityPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/City'
      required:
      - nextCursor
      - results
    CityStats:
      type: object
      description: A median is null while it has fewer than 10 samples.
      properties:
        cityId:
          type: string
          pattern: ^[0-9]{1,18}$
        type:
          $ref: '#/components/schemas/HomeType'
        sampleSize:
          type: integer
        medianColdPerM2:
          type: number
          format: double
          nullable: true
        medianUtilPerM2:
          type: number
          format: double
          nullable: true
        sizeBands:
          type: array
          items:
            $ref: '#/components/schemas/SizeBand'
        marketInsights:
          allOf:
          - $ref: '#/components/schemas/MarketInsights'
          nullable: true
        updatedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - cityId
      - marketInsights
      - medianColdPerM2
      - medianUtilPerM2
      - sampleSize
      - sizeBands
      - type
      - updatedAt
    CodeInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          $ref: '#/components/schemas/LanguageEnum'
      required:
      - email
      - language
    Commute:
      type: object
      properties:
        place:
          $ref: '#/components/schemas/CommutePlace'
        distanceKm:
          type: number
          format: double
          description: In a straight line.
        minutes:
          type: integer
          nullable: true
          description: An estimate; null beyond 40 km.
      required:
      - distanceKm
      - minutes
      - place
    CommutePage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Commute'
      required:
      - nextCursor
      - results
    CommutePlace:
      type: object
      description: '`country` and `postcode` are null for a place that was set with
        a map pin.'
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        label:
          type: string
        mode:
          $ref: '#/components/schemas/TravelMode'
        country:
          allOf:
          - $ref: '#/components/schemas/CountryEnum'
          nullable: true
        postcode:
          type: string
          nullable: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - country
      - id
      - label
      - lat
      - lng
      - mode
      - postcode
    CommutePlaceInputRequest:
      type: object
      description: The location is `country` with `postcode`, or `lat` with `lng`.
        A point takes precedence.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 40
        mode:
          $ref: '#/components/schemas/TravelMode'
        country:
          $ref: '#/components/schemas/CountryEnum'
        postcode:
          type: string
          minLength: 1
          maxLength: 20
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - label
      - mode
    CommutePlacePage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/CommutePlace'
        maxPlaceCount:
          type: integer
      required:
      - maxPlaceCount
      - nextCursor
      - results
    CountryEnum:
      enum:
      - DE
      - AT
      - CH
      type: string
    CurrencyEnum:
      enum:
      - EUR
      - CHF
      type: string
    DeclineInputRequest:
      type: object
      properties:
        applicationIds:
          type: array
          items:
            type: string
            pattern: ^[0-9]{1,18}$
          maxItems: 500
          minItems: 1
        listerNote:
          type: string
          nullable: true
          maxLength: 1000
      required:
      - applicationIds
    DeclineResult:
      type: object
      properties:
        declinedIds:
          type: array
          items:
            type: string
            pattern: ^[0-9]{1,18}$
      required:
      - declinedIds
    DepositCheck:
      type: object
      properties:
        rule:
          $ref: '#/components/schemas/DepositRule'
        isFlagged:
          type: boolean
        limit:
          type: number
          format: double
          nullable: true
          description: Three cold rents in DE, three warm rents in CH, null in AT.
        coldRentMonths:
          type: number
          format: double
      required:
      - coldRentMonths
      - isFlagged
      - limit
      - rule
    DepositRule:
      enum:
      - german_limit
      - swiss_limit
      - austrian_custom
      type: string
    DistributionBin:
      type: object
      properties:
        minPerM2:
          type: number
          format: double
        maxPerM2:
          type: number
          format: double
        count:
          type: integer
          description: The first and the last bin include the outliers.
      required:
      - count
      - maxPerM2
      - minPerM2
    Document:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        kind:
          $ref: '#/components/schemas/DocumentKind'
        mime:
          type: string
        sizeBytes:
          type: integer
        uploadedAt:
          type: string
          format: date-time
        url:
          type: string
          readOnly: true
          description: Needs the session token.
      required:
      - id
      - kind
      - mime
      - sizeBytes
      - uploadedAt
      - url
    DocumentInputRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/DocumentKind'
        fileRef:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - fileRef
      - kind
    DocumentKind:
      enum:
      - id
      - income
      - credit
      - reference
      type: string
    DocumentPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Document'
      required:
      - nextCursor
      - results
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
      - message
    FairPrice:
      type: object
      properties:
        verdict:
          $ref: '#/components/schemas/PriceVerdict'
        ratio:
          type: number
          format: double
          nullable: true
        coldRentPerM2:
          type: number
          format: double
        medianColdPerM2:
          type: number
          format: double
          nullable: true
        sampleSize:
          type: integer
        sampleWindowDays:
          type: integer
        thresholds:
          $ref: '#/components/schemas/VerdictThresholds'
        similarSize:
          allOf:
          - $ref: '#/components/schemas/SizeBand'
          nullable: true
        marketInsights:
          allOf:
          - $ref: '#/components/schemas/MarketInsights'
          nullable: true
          description: Null without Plus, and if the verdict is `not_enough_data`.
      required:
      - coldRentPerM2
      - marketInsights
      - medianColdPerM2
      - ratio
      - sampleSize
      - sampleWindowDays
      - similarSize
      - thresholds
      - verdict
    FairPriceSummary:
      type: object
      properties:
        verdict:
          $ref: '#/components/schemas/PriceVerdict'
      required:
      - verdict
    FieldEnum:
      enum:
      - type
      - address
      - pin
      - area_m2
      - rooms
      - cold_rent
      - utilities
      - deposit
      - available_from
      - available_until
      - registration_possible
      - description
      - photos
      type: string
    FieldError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    Finding:
      type: object
      properties:
        signal:
          $ref: '#/components/schemas/TextSignal'
        sentence:
          type: string
      required:
      - sentence
      - signal
    GeneratedLetter:
      type: object
      properties:
        letterDe:
          type: string
        letterTranslation:
          type: string
          nullable: true
          description: Null if the account's language is German.
        remainingQuota:
          type: integer
          nullable: true
          description: Null if there is no limit.
      required:
      - letterDe
      - letterTranslation
      - remainingQuota
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HomeType:
      enum:
      - flat
      - room
      - sublet
      type: string
    InboxApplication:
      type: object
      description: The fields that every representation of an application has.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        listingId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        status:
          $ref: '#/components/schemas/ApplicationStatus'
        priority:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: The latest status change.
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/ApplicationAction'
          readOnly: true
        viewing:
          allOf:
          - $ref: '#/components/schemas/Viewing'
          nullable: true
          readOnly: true
          description: Null once the application has ended.
        hasThread:
          type: boolean
          readOnly: true
        unreadMessageCount:
          type: integer
        applicant:
          allOf:
          - $ref: '#/components/schemas/Applicant'
          nullable: true
          description: Null once anonymised.
        sharedDocumentCount:
          type: integer
          readOnly: true
      required:
      - allowedActions
      - applicant
      - createdAt
      - hasThread
      - id
      - listingId
      - priority
      - sharedDocumentCount
      - status
      - unreadMessageCount
      - updatedAt
      - viewing
    InboxCounts:
      type: object
      properties:
        all:
          type: integer
        sent:
          type: integer
        viewed:
          type: integer
        invited:
          type: integer
        declined:
          type: integer
        accepted:
          type: integer
        withdrawn:
          type: integer
      required:
      - accepted
      - all
      - declined
      - invited
      - sent
      - viewed
      - withdrawn
    InboxPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/InboxApplication'
        counts:
          $ref: '#/components/schemas/InboxCounts'
      required:
      - counts
      - nextCursor
      - results
    LanguageEnum:
      enum:
      - de
      - en
      - tr
      - ru
      - uk
      - ar
      - pl
      - fr
      - it
      - ro
      - hr
      - fa
      type: string
    Letter:
      type: object
      properties:
        letterDe:
          type: string
        letterTranslation:
          type: string
          nullable: true
          description: Null if the account's language is German.
      required:
      - letterDe
      - letterTranslation
    LetterInputRequest:
      type: object
      properties:
        listingId:
          type: string
          pattern: ^[0-9]{1,18}$
        seekerNote:
          type: string
          nullable: true
          maxLength: 600
      required:
      - listingId
    LetterSourceEnum:
      enum:
      - ai
      - manual
      type: string
    Listing:
      type: object
      description: A whole listing. The owner, moderators and applicants also get
        the address and the pin.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        type:
          $ref: '#/components/schemas/HomeType'
        country:
          $ref: '#/components/schemas/CountryEnum'
        cityId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        city:
          type: string
          nullable: true
        localizedCity:
          type: string
          nullable: true
        district:
          type: string
          nullable: true
        postcode:
          type: string
          nullable: true
          description: Null if there is a district and the address is hidden.
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        distanceKm:
          type: number
          format: double
          nullable: true
        areaM2:
          type: number
          format: double
          nullable: true
        rooms:
          type: number
          format: double
          nullable: true
        coldRent:
          type: number
          format: double
          nullable: true
        utilities:
          type: number
          format: double
          nullable: true
        warmRent:
          type: number
          format: double
          nullable: true
        currency:
          $ref: '#/components/schemas/CurrencyEnum'
        availableFrom:
          type: string
          format: date
          nullable: true
        availableUntil:
          type: string
          format: date
          nullable: true
        registrationPossible:
          type: boolean
          nullable: true
        coverPhoto:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        fairPrice:
          allOf:
          - $ref: '#/components/schemas/FairPrice'
          nullable: true
        isAvailable:
          type: boolean
        isSaved:
          type: boolean
        isOwn:
          type: boolean
        state:
          $ref: '#/components/schemas/ListingState'
        revision:
          type: integer
        submittedAt:
          type: string
          format: date-time
          nullable: true
        publishedAt:
          type: string
          format: date-time
          nullable: true
        takenDownAt:
          type: string
          format: date-time
          nullable: true
        rejectReason:
          type: string
          nullable: true
          description: The reason of a rejection or takedown.
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/ListingAction'
        street:
          type: string
          nullable: true
        isLocationExact:
          type: boolean
          description: Whether `lat` and `lng` are the lister's pin.
        deposit:
          type: number
          format: double
          nullable: true
        description:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        photoRefs:
          type: array
          items:
            type: string
          nullable: true
          description: In the order of `photos`. Null for everyone but the owner.
        depositCheck:
          allOf:
          - $ref: '#/components/schemas/DepositCheck'
          nullable: true
        utilitiesCheck:
          allOf:
          - $ref: '#/components/schemas/UtilitiesCheck'
          nullable: true
        applicationId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
          description: The viewer's active application.
        applicationStatus:
          type: string
          nullable: true
      required:
      - allowedActions
      - applicationId
      - applicationStatus
      - areaM2
      - availableFrom
      - availableUntil
      - city
      - cityId
      - coldRent
      - country
      - coverPhoto
      - currency
      - deposit
      - depositCheck
      - description
      - distanceKm
      - district
      - fairPrice
      - id
      - isAvailable
      - isLocationExact
      - isOwn
      - isSaved
      - lat
      - lng
      - localizedCity
      - photoRefs
      - photos
      - postcode
      - publishedAt
      - registrationPossible
      - rejectReason
      - revision
      - rooms
      - state
      - street
      - submittedAt
      - takenDownAt
      - type
      - utilities
      - utilitiesCheck
      - warmRent
    ListingAction:
      enum:
      - edit
      - submit
      - close
      - delete
      - approve
      - reject
      type: string
    ListingCard:
      type: object
      description: A complete listing in a list. `lat` and `lng` are snapped to a
        grid of about 500 m.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        type:
          $ref: '#/components/schemas/HomeType'
        country:
          $ref: '#/components/schemas/CountryEnum'
        cityId:
          type: string
          pattern: ^[0-9]{1,18}$
        city:
          type: string
        localizedCity:
          type: string
        district:
          type: string
          nullable: true
        postcode:
          type: string
          nullable: true
          description: Null if there is a district and the address is hidden.
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        distanceKm:
          type: number
          format: double
          nullable: true
        areaM2:
          type: number
          format: double
        rooms:
          type: number
          format: double
        coldRent:
          type: number
          format: double
        utilities:
          type: number
          format: double
        warmRent:
          type: number
          format: double
        currency:
          $ref: '#/components/schemas/CurrencyEnum'
        availableFrom:
          type: string
          format: date
        availableUntil:
          type: string
          format: date
          nullable: true
        registrationPossible:
          type: boolean
        coverPhoto:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        fairPrice:
          $ref: '#/components/schemas/FairPriceSummary'
        isAvailable:
          type: boolean
        isSaved:
          type: boolean
        isOwn:
          type: boolean
      required:
      - areaM2
      - availableFrom
      - availableUntil
      - city
      - cityId
      - coldRent
      - country
      - coverPhoto
      - currency
      - distanceKm
      - district
      - fairPrice
      - id
      - isAvailable
      - isOwn
      - isSaved
      - lat
      - lng
      - localizedCity
      - postcode
      - registrationPossible
      - rooms
      - type
      - utilities
      - warmRent
    ListingInputRequest:
      type: object
      description: |-
        Any subset of a listing's content. Submitting requires the rest.

        The city is `cityId`, or else `city` in any spelling, or else the postcode's only city.
        A new postcode or city resets `district`, `lat` and `lng`, unless they are sent with it.
      properties:
        cityId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        areaM2:
          type: number
          format: double
          maximum: 500
          minimum: 5
          nullable: true
        coldRent:
          type: number
          format: double
          maximum: 100000
          minimum: 0.01
          nullable: true
        utilities:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        deposit:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        type:
          $ref: '#/components/schemas/HomeType'
        country:
          $ref: '#/components/schemas/CountryEnum'
        postcode:
          type: string
          nullable: true
          maxLength: 20
        city:
          type: string
          nullable: true
          maxLength: 100
        district:
          type: string
          nullable: true
          maxLength: 80
        street:
          type: string
          nullable: true
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
          description: The lister's pin. Null removes it.
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        rooms:
          type: number
          format: double
          maximum: 20
          minimum: 1
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        availableUntil:
          type: string
          format: date
          nullable: true
        registrationPossible:
          type: boolean
          nullable: true
        description:
          type: string
          nullable: true
          maxLength: 5000
        photoRefs:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          description: The first photo is the cover.
          maxItems: 30
    ListingMap:
      type: object
      properties:
        markers:
          type: array
          items:
            $ref: '#/components/schemas/MapMarker'
        clusters:
          type: array
          items:
            $ref: '#/components/schemas/MapCluster'
        totalCount:
          type: integer
      required:
      - clusters
      - markers
      - totalCount
    ListingPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ListingCard'
        totalCount:
          type: integer
          description: At most 1,000.
        isTotalCountCapped:
          type: boolean
      required:
      - isTotalCountCapped
      - nextCursor
      - results
      - totalCount
    ListingState:
      enum:
      - draft
      - pending
      - published
      - rejected
      - closed
      type: string
    ListingStateCounts:
      type: object
      properties:
        all:
          type: integer
        draft:
          type: integer
        pending:
          type: integer
        published:
          type: integer
        rejected:
          type: integer
        closed:
          type: integer
      required:
      - all
      - closed
      - draft
      - pending
      - published
      - rejected
    MapCluster:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        count:
          type: integer
        bounds:
          allOf:
          - $ref: '#/components/schemas/BoundingBox'
          description: The viewport that opens the cluster.
      required:
      - bounds
      - count
      - lat
      - lng
    MapMarker:
      type: object
      description: The matches that share a point, with the rent and the verdict of
        the cheapest.
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        count:
          type: integer
        listingIds:
          type: array
          items:
            type: string
            pattern: ^[0-9]{1,18}$
          description: At most 20, the cheapest first.
        warmRent:
          type: number
          format: double
        currency:
          $ref: '#/components/schemas/CurrencyEnum'
        verdict:
          $ref: '#/components/schemas/PriceVerdict'
      required:
      - count
      - currency
      - lat
      - listingIds
      - lng
      - verdict
      - warmRent
    MarkNotificationsReadRequest:
      type: object
      properties:
        newestId:
          type: string
          pattern: ^[0-9]{1,18}$
          description: The newest notification that the user saw.
      required:
      - newestId
    MarketInsights:
      type: object
      properties:
        p25:
          type: number
          format: double
        p75:
          type: number
          format: double
        distribution:
          type: array
          items:
            $ref: '#/components/schemas/DistributionBin'
        listingBinIndex:
          type: integer
          nullable: true
      required:
      - distribution
      - listingBinIndex
      - p25
      - p75
    MediaFile:
      type: object
      properties:
        fileRef:
          type: string
        mediaKind:
          $ref: '#/components/schemas/MediaKind'
        mime:
          type: string
        sizeBytes:
          type: integer
        photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
          readOnly: true
      required:
      - fileRef
      - mediaKind
      - mime
      - photo
      - sizeBytes
    MediaKind:
      enum:
      - photo
      - document
      type: string
    Message:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        clientId:
          type: string
        kind:
          $ref: '#/components/schemas/MessageKind'
        text:
          type: string
          nullable: true
          description: Null for a viewing step.
        viewingStartsAt:
          type: string
          format: date-time
          nullable: true
        isOwn:
          type: boolean
          readOnly: true
        isUnread:
          type: boolean
          readOnly: true
          description: False for an own message.
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/TextSignal'
          readOnly: true
          description: Empty for an own message.
        createdAt:
          type: string
          format: date-time
      required:
      - clientId
      - createdAt
      - id
      - isOwn
      - isUnread
      - kind
      - text
      - viewingStartsAt
      - warnings
    MessageInputRequest:
      type: object
      properties:
        clientId:
          type: string
          minLength: 1
          description: Generated by the client, and repeated in a retry.
          maxLength: 64
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - clientId
      - text
    MessageKind:
      enum:
      - text
      - viewing_proposed
      - viewing_confirmed
      - viewing_declined
      type: string
    MessagePage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        canSend:
          type: boolean
        timeZone:
          type: string
          description: The listing's IANA time zone.
        readyReplies:
          type: array
          items:
            $ref: '#/components/schemas/ReadyReply'
          description: Empty for the lister.
      required:
      - canSend
      - nextCursor
      - readyReplies
      - results
      - timeZone
    Notification:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        kind:
          $ref: '#/components/schemas/NotificationKind'
        outcome:
          allOf:
          - $ref: '#/components/schemas/NotificationOutcome'
          nullable: true
        listingId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        applicationId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        listing:
          allOf:
          - $ref: '#/components/schemas/NotifiedListing'
          nullable: true
          description: Null while the listing's content is hidden from the recipient.
        applicantName:
          type: string
          nullable: true
          description: Set if the recipient is the lister.
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - applicantName
      - applicationId
      - createdAt
      - id
      - isRead
      - kind
      - listing
      - listingId
      - outcome
    NotificationKind:
      enum:
      - listing_match
      - application_status
      - new_application
      - viewing_reply
      - message
      - review_decision
      - listing_taken_down
      - takedown_warning
      - report_outcome
      type: string
    NotificationOutcome:
      enum:
      - viewed
      - invited
      - declined
      - accepted
      - withdrawn
      - listing_closed
      - confirmed
      - cannot_come
      - rescheduled
      - approved
      - rejected
      - upheld
      - dismissed
      type: string
    NotificationPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - nextCursor
      - results
    NotifiedListing:
      type: object
      description: The nullable numbers are null only in the recipient's own incomplete
        listing.
      properties:
        type:
          $ref: '#/components/schemas/HomeType'
        localizedCity:
          type: string
          nullable: true
          readOnly: true
        district:
          type: string
          nullable: true
        areaM2:
          type: number
          format: double
          nullable: true
        rooms:
          type: number
          format: double
          nullable: true
        warmRent:
          type: number
          format: double
          nullable: true
        currency:
          $ref: '#/components/schemas/CurrencyEnum'
        coverPhoto:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
      required:
      - areaM2
      - coverPhoto
      - currency
      - district
      - localizedCity
      - rooms
      - type
      - warmRent
    OfferChecks:
      type: object
      description: A check is null while a value that it needs is missing.
      properties:
        fairPrice:
          allOf:
          - $ref: '#/components/schemas/FairPrice'
          nullable: true
        depositCheck:
          allOf:
          - $ref: '#/components/schemas/DepositCheck'
          nullable: true
        utilitiesCheck:
          allOf:
          - $ref: '#/components/schemas/UtilitiesCheck'
          nullable: true
      required:
      - depositCheck
      - fairPrice
      - utilitiesCheck
    OfferInputRequest:
      type: object
      description: The values of a listing form that has not been saved.
      properties:
        cityId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        areaM2:
          type: number
          format: double
          maximum: 500
          minimum: 5
          nullable: true
        coldRent:
          type: number
          format: double
          maximum: 100000
          minimum: 0.01
          nullable: true
        utilities:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        deposit:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        type:
          $ref: '#/components/schemas/HomeType'
        country:
          $ref: '#/components/schemas/CountryEnum'
      required:
      - country
      - type
    OperatorLinks:
      type: object
      description: The operator's pages. Each is null unless it is configured.
      properties:
        contactUrl:
          type: string
          nullable: true
        termsUrl:
          type: string
          nullable: true
        privacyUrl:
          type: string
          nullable: true
      required:
      - contactUrl
      - privacyUrl
      - termsUrl
    OwnListing:
      type: object
      description: A listing in its owner's list. `applicationCount` is the total
        of its inbox.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        type:
          $ref: '#/components/schemas/HomeType'
        country:
          $ref: '#/components/schemas/CountryEnum'
        cityId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        city:
          type: string
          nullable: true
        localizedCity:
          type: string
          nullable: true
        district:
          type: string
          nullable: true
        postcode:
          type: string
          nullable: true
          description: Null if there is a district and the address is hidden.
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        distanceKm:
          type: number
          format: double
          nullable: true
        areaM2:
          type: number
          format: double
          nullable: true
        rooms:
          type: number
          format: double
          nullable: true
        coldRent:
          type: number
          format: double
          nullable: true
        utilities:
          type: number
          format: double
          nullable: true
        warmRent:
          type: number
          format: double
          nullable: true
        currency:
          $ref: '#/components/schemas/CurrencyEnum'
        availableFrom:
          type: string
          format: date
          nullable: true
        availableUntil:
          type: string
          format: date
          nullable: true
        registrationPossible:
          type: boolean
          nullable: true
        coverPhoto:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        fairPrice:
          allOf:
          - $ref: '#/components/schemas/FairPriceSummary'
          nullable: true
        isAvailable:
          type: boolean
        isSaved:
          type: boolean
        isOwn:
          type: boolean
        state:
          $ref: '#/components/schemas/ListingState'
        revision:
          type: integer
        submittedAt:
          type: string
          format: date-time
          nullable: true
        publishedAt:
          type: string
          format: date-time
          nullable: true
        takenDownAt:
          type: string
          format: date-time
          nullable: true
        rejectReason:
          type: string
          nullable: true
          description: The reason of a rejection or takedown.
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/ListingAction'
        applicationCount:
          type: integer
        newApplicationCount:
          type: integer
        unreadMessageCount:
          type: integer
      required:
      - allowedActions
      - applicationCount
      - areaM2
      - availableFrom
      - availableUntil
      - city
      - cityId
      - coldRent
      - country
      - coverPhoto
      - currency
      - distanceKm
      - district
      - fairPrice
      - id
      - isAvailable
      - isOwn
      - isSaved
      - lat
      - lng
      - localizedCity
      - newApplicationCount
      - postcode
      - publishedAt
      - registrationPossible
      - rejectReason
      - revision
      - rooms
      - state
      - submittedAt
      - takenDownAt
      - type
      - unreadMessageCount
      - utilities
      - warmRent
    OwnListingPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OwnListing'
        counts:
          $ref: '#/components/schemas/ListingStateCounts'
      required:
      - counts
      - nextCursor
      - results
    PatchedAccountInputRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
        language:
          $ref: '#/components/schemas/LanguageEnum'
    PatchedApplicationUpdateRequest:
      type: object
      description: Either `status`, with an optional `listerNote`, or the seeker's
        complete `sharedDocIds`.
      properties:
        status:
          $ref: '#/components/schemas/ApplicationTargetStatus'
        listerNote:
          type: string
          nullable: true
          maxLength: 1000
        sharedDocIds:
          type: array
          items:
            type: string
            pattern: ^[0-9]{1,18}$
          maxItems: 30
    PatchedCommutePlaceInputRequest:
      type: object
      description: The location is `country` with `postcode`, or `lat` with `lng`.
        A point takes precedence.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 40
        mode:
          $ref: '#/components/schemas/TravelMode'
        country:
          $ref: '#/components/schemas/CountryEnum'
        postcode:
          type: string
          minLength: 1
          maxLength: 20
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
    PatchedListingInputRequest:
      type: object
      description: |-
        Any subset of a listing's content. Submitting requires the rest.

        The city is `cityId`, or else `city` in any spelling, or else the postcode's only city.
        A new postcode or city resets `district`, `lat` and `lng`, unless they are sent with it.
      properties:
        cityId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        areaM2:
          type: number
          format: double
          maximum: 500
          minimum: 5
          nullable: true
        coldRent:
          type: number
          format: double
          maximum: 100000
          minimum: 0.01
          nullable: true
        utilities:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        deposit:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        type:
          $ref: '#/components/schemas/HomeType'
        country:
          $ref: '#/components/schemas/CountryEnum'
        postcode:
          type: string
          nullable: true
          maxLength: 20
        city:
          type: string
          nullable: true
          maxLength: 100
        district:
          type: string
          nullable: true
          maxLength: 80
        street:
          type: string
          nullable: true
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
          description: The lister's pin. Null removes it.
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        rooms:
          type: number
          format: double
          maximum: 20
          minimum: 1
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        availableUntil:
          type: string
          format: date
          nullable: true
        registrationPossible:
          type: boolean
          nullable: true
        description:
          type: string
          nullable: true
          maxLength: 5000
        photoRefs:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          description: The first photo is the cover.
          maxItems: 30
    PatchedProfileFieldsRequest:
      type: object
      description: The editable fields. In a request, null clears an answer.
      properties:
        occupation:
          type: string
          nullable: true
          maxLength: 100
        employer:
          type: string
          nullable: true
          maxLength: 100
        netIncomeMonthly:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        currency:
          allOf:
          - $ref: '#/components/schemas/CurrencyEnum'
          nullable: true
        householdAdults:
          type: integer
          maximum: 20
          minimum: 1
          nullable: true
        householdChildren:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        pets:
          type: boolean
          nullable: true
        smoker:
          type: boolean
          nullable: true
        moveInDate:
          type: string
          format: date
          nullable: true
        bio:
          type: string
          nullable: true
          maxLength: 600
    PatchedSavedSearchUpdateRequest:
      type: object
      properties:
        isMailEnabled:
          type: boolean
    Photo:
      type: object
      description: A photo. `url` has at most 1,600 pixels a side, and `cardUrl` is
        under 60 KB.
      properties:
        url:
          type: string
        cardUrl:
          type: string
        blurhash:
          type: string
        width:
          type: integer
        height:
          type: integer
      required:
      - blurhash
      - cardUrl
      - height
      - url
      - width
    Place:
      type: object
      properties:
        postcode:
          type: string
        city:
          $ref: '#/components/schemas/City'
        district:
          type: string
          nullable: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - city
      - district
      - lat
      - lng
      - postcode
    PlacePage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Place'
      required:
      - nextCursor
      - results
    PlanEnum:
      enum:
      - free
      - plus
      type: string
    PriceVerdict:
      enum:
      - unusually_low
      - fair
      - above_median
      - expensive
      - not_enough_data
      type: string
    Profile:
      type: object
      description: The editable fields. In a request, null clears an answer.
      properties:
        occupation:
          type: string
          nullable: true
          maxLength: 100
        employer:
          type: string
          nullable: true
          maxLength: 100
        netIncomeMonthly:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        currency:
          allOf:
          - $ref: '#/components/schemas/CurrencyEnum'
          nullable: true
        householdAdults:
          type: integer
          maximum: 20
          minimum: 1
          nullable: true
        householdChildren:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        pets:
          type: boolean
          nullable: true
        smoker:
          type: boolean
          nullable: true
        moveInDate:
          type: string
          format: date
          nullable: true
        bio:
          type: string
          nullable: true
          maxLength: 600
        completeness:
          type: integer
          maximum: 100
          minimum: 0
        missingParts:
          type: array
          items:
            $ref: '#/components/schemas/ProfilePart'
        canApply:
          type: boolean
          description: The meter is at 100 and the account has a name.
      required:
      - bio
      - canApply
      - completeness
      - currency
      - employer
      - householdAdults
      - householdChildren
      - missingParts
      - moveInDate
      - netIncomeMonthly
      - occupation
      - pets
      - smoker
    ProfilePart:
      enum:
      - occupation
      - income
      - household
      - move_in_date
      - id_document
      - income_document
      type: string
    PurchaseInputRequest:
      type: object
      properties:
        proof:
          type: string
          minLength: 1
          description: The store's proof of purchase, unchanged.
          maxLength: 100000
      required:
      - proof
    QueuedReport:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        subjectType:
          $ref: '#/components/schemas/SubjectTypeEnum'
        reason:
          $ref: '#/components/schemas/ReportReason'
        comment:
          type: string
          nullable: true
        content:
          type: string
          nullable: true
          description: The text when it was reported.
        findings:
          type: array
          items:
            $ref: '#/components/schemas/Finding'
        listing:
          allOf:
          - $ref: '#/components/schemas/ListingCard'
          nullable: true
          description: Null if an applicant is reported.
        reportedUserName:
          type: string
          nullable: true
        reporterCount:
          type: integer
          description: The users with an open report about this account.
        createdAt:
          type: string
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/QueuedReportAllowedActionsEnum'
      required:
      - allowedActions
      - comment
      - content
      - createdAt
      - findings
      - id
      - listing
      - reason
      - reportedUserName
      - reporterCount
      - subjectType
    QueuedReportAllowedActionsEnum:
      enum:
      - dismiss
      - take_down
      - suspend
      type: string
    ReadMarkerRequest:
      type: object
      properties:
        lastMessageId:
          type: string
          pattern: ^[0-9]{1,18}$
      required:
      - lastMessageId
    ReadyReply:
      type: object
      properties:
        topic:
          $ref: '#/components/schemas/TopicEnum'
        textDe:
          type: string
        meaning:
          type: string
          nullable: true
          description: Null if the user reads German.
      required:
      - meaning
      - textDe
      - topic
    RejectionRequest:
      type: object
      properties:
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: The revision that the moderator saw.
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
      - revision
    ReplyInputRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    Report:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
    ReportInputRequest:
      type: object
      properties:
        subjectType:
          allOf:
          - $ref: '#/components/schemas/SubjectTypeEnum'
          description: '`application` reports the other party of an application.'
        subjectId:
          type: string
          pattern: ^[0-9]{1,18}$
        reason:
          $ref: '#/components/schemas/ReportReason'
        comment:
          type: string
          description: Required if `reason` is `other`.
          maxLength: 1000
      required:
      - reason
      - subjectId
      - subjectType
    ReportPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueuedReport'
        totalCount:
          type: integer
      required:
      - nextCursor
      - results
      - totalCount
    ReportReason:
      enum:
      - scam
      - false_information
      - discrimination
      - harassment
      - other
      type: string
    ReusedPhoto:
      type: object
      properties:
        photo:
          $ref: '#/components/schemas/Photo'
        listingId:
          type: string
          pattern: ^[0-9]{1,18}$
          description: The other account's listing.
      required:
      - listingId
      - photo
    ReviewItem:
      type: object
      description: A pending listing in the review queue.
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        type:
          $ref: '#/components/schemas/HomeType'
        country:
          $ref: '#/components/schemas/CountryEnum'
        cityId:
          type: string
          pattern: ^[0-9]{1,18}$
        city:
          type: string
        localizedCity:
          type: string
        district:
          type: string
          nullable: true
        postcode:
          type: string
          nullable: true
          description: Null if there is a district and the address is hidden.
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        distanceKm:
          type: number
          format: double
          nullable: true
        areaM2:
          type: number
          format: double
        rooms:
          type: number
          format: double
        coldRent:
          type: number
          format: double
        utilities:
          type: number
          format: double
        warmRent:
          type: number
          format: double
        currency:
          $ref: '#/components/schemas/CurrencyEnum'
        availableFrom:
          type: string
          format: date
        availableUntil:
          type: string
          format: date
          nullable: true
        registrationPossible:
          type: boolean
        coverPhoto:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        fairPrice:
          $ref: '#/components/schemas/FairPriceSummary'
        isAvailable:
          type: boolean
        isSaved:
          type: boolean
        isOwn:
          type: boolean
        revision:
          type: integer
        street:
          type: string
        submittedAt:
          type: string
          format: date-time
        ownerName:
          type: string
          nullable: true
        isEdit:
          type: boolean
          description: It was published before.
      required:
      - areaM2
      - availableFrom
      - availableUntil
      - city
      - cityId
      - coldRent
      - country
      - coverPhoto
      - currency
      - distanceKm
      - district
      - fairPrice
      - id
      - isAvailable
      - isEdit
      - isOwn
      - isSaved
      - lat
      - lng
      - localizedCity
      - ownerName
      - postcode
      - registrationPossible
      - revision
      - rooms
      - street
      - submittedAt
      - type
      - utilities
      - warmRent
    ReviewPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewItem'
        totalCount:
          type: integer
      required:
      - nextCursor
      - results
      - totalCount
    ReviewSignals:
      type: object
      properties:
        revision:
          type: integer
        findings:
          type: array
          items:
            $ref: '#/components/schemas/Finding'
        reusedPhotos:
          type: array
          items:
            $ref: '#/components/schemas/ReusedPhoto'
        lowRentRatio:
          type: number
          format: double
          nullable: true
          description: The rent per m² over the median, if that is unusually low.
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
          description: Since the last approval.
        addedPhotos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
      required:
      - addedPhotos
      - changes
      - findings
      - lowRentRatio
      - reusedPhotos
      - revision
    SanctionInputRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          description: The owner reads it.
          maxLength: 1000
      required:
      - reason
    SavedListing:
      type: object
      properties:
        listingId:
          type: string
          pattern: ^[0-9]{1,18}$
        savedAt:
          type: string
          format: date-time
        isAvailable:
          type: boolean
        listing:
          allOf:
          - $ref: '#/components/schemas/ListingCard'
          nullable: true
          description: Null while the content is unreviewed, and after a takedown.
      required:
      - isAvailable
      - listing
      - listingId
      - savedAt
    SavedListingPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedListing'
      required:
      - nextCursor
      - results
    SavedSearch:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        country:
          allOf:
          - $ref: '#/components/schemas/CountryEnum'
          nullable: true
        city:
          allOf:
          - $ref: '#/components/schemas/City'
          nullable: true
        types:
          type: array
          items:
            $ref: '#/components/schemas/HomeType'
        maxWarmRent:
          type: number
          format: double
          nullable: true
        minArea:
          type: number
          format: double
          nullable: true
        minRooms:
          type: number
          format: double
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
          description: Null once it has passed.
        registration:
          type: boolean
        isMailEnabled:
          type: boolean
      required:
      - availableFrom
      - city
      - country
      - id
      - isMailEnabled
      - maxWarmRent
      - minArea
      - minRooms
      - registration
      - types
    SavedSearchInputRequest:
      type: object
      description: The filters of a search, without the user's position, which is
        never stored.
      properties:
        country:
          $ref: '#/components/schemas/CountryEnum'
        cityId:
          type: string
          pattern: ^[0-9]{1,18}$
        type:
          type: array
          items:
            $ref: '#/components/schemas/HomeType'
          description: Repeat the parameter for several types.
          maxItems: 3
        maxWarmRent:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        minArea:
          type: number
          format: double
          maximum: 500
          minimum: 0
        minRooms:
          type: number
          format: double
          maximum: 20
          minimum: 1
        availableFrom:
          type: string
          format: date
          description: Available on or before this date, and not ended by then.
        registration:
          type: boolean
          description: False does not filter.
    SavedSearchPage:
      type: object
      description: The base class of a list's response. A subclass declares `results`
        and any further key.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedSearch'
        maxSearchCount:
          type: integer
      required:
      - maxSearchCount
      - nextCursor
      - results
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Account'
      required:
      - token
      - user
    SizeBand:
      type: object
      properties:
        minAreaM2:
          type: integer
        maxAreaM2:
          type: integer
          nullable: true
        sampleSize:
          type: integer
        medianColdPerM2:
          type: number
          format: double
      required:
      - maxAreaM2
      - medianColdPerM2
      - minAreaM2
      - sampleSize
    StatusGroupEnum:
      enum:
      - waiting
      - invited
      - decided
      type: string
    SubjectTypeEnum:
      enum:
      - listing
      - message
      - application
      type: string
    TextSignal:
      enum:
      - payment_before_viewing
      - keys_by_post
      - irreversible_payment
      - lister_abroad
      - iban
      - discrimination
      type: string
    TimelineEntry:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/ApplicationStatus'
        listerNote:
          type: string
          nullable: true
        isCausedByClosing:
          type: boolean
          description: Declined because the listing was closed.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - isCausedByClosing
      - listerNote
      - status
    TopicEnum:
      enum:
      - confirm
      - reschedule
      - thank
      type: string
    Translation:
      type: object
      properties:
        translation:
          type: string
      required:
      - translation
    TranslationInputRequest:
      type: object
      properties:
        sourceKind:
          $ref: '#/components/schemas/TranslationSource'
        sourceId:
          type: string
          pattern: ^[0-9]{1,18}$
          description: The id of the object that holds the text.
        timelineIndex:
          type: integer
          maximum: 100
          minimum: 0
          description: Selects a lister's note from the timeline. The default is the
            latest entry.
      required:
      - sourceId
      - sourceKind
    TranslationSource:
      enum:
      - listing_description
      - reject_reason
      - lister_note
      - message
      - suspension_reason
      type: string
    TravelMode:
      enum:
      - transit
      - bike
      - car
      - walk
      type: string
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: A JPEG, or for a document also a PDF, of up to 10 MB.
        mediaKind:
          $ref: '#/components/schemas/MediaKind'
      required:
      - file
      - mediaKind
    UtilitiesCheck:
      type: object
      properties:
        verdict:
          $ref: '#/components/schemas/UtilitiesVerdict'
        isFlagged:
          type: boolean
        utilitiesPerM2:
          type: number
          format: double
        medianUtilPerM2:
          type: number
          format: double
          nullable: true
      required:
      - isFlagged
      - medianUtilPerM2
      - utilitiesPerM2
      - verdict
    UtilitiesVerdict:
      enum:
      - normal
      - high
      - not_stated
      - not_enough_data
      type: string
    VerdictThresholds:
      type: object
      description: The ratios at which the verdict changes.
      properties:
        fairMin:
          type: number
          format: double
        fairMax:
          type: number
          format: double
        aboveMedianMax:
          type: number
          format: double
      required:
      - aboveMedianMax
      - fairMax
      - fairMin
    VerificationInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - code
      - email
    Viewing:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
          description: The listing's IANA time zone.
        status:
          allOf:
          - $ref: '#/components/schemas/ViewingStatus'
          description: The seeker's answer.
        isPast:
          type: boolean
      required:
      - endsAt
      - isPast
      - startsAt
      - status
      - timeZone
    ViewingAnswer:
      enum:
      - confirmed
      - declined
      type: string
    ViewingAnswerInputRequest:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
          description: The time that is answered.
        status:
          $ref: '#/components/schemas/ViewingAnswer'
      required:
      - startsAt
      - status
    ViewingInputRequest:
      type: object
      description: '`date` and `time` are in the listing''s time zone.'
      properties:
        date:
          type: string
          format: date
        time:
          type: string
          format: time
          description: HH:MM
        listerNote:
          type: string
          nullable: true
          description: The invitation's note. Ignored if the seeker is already invited.
          maxLength: 1000
      required:
      - date
      - time
    ViewingStatus:
      enum:
      - proposed
      - confirmed
      - declined
      type: string
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
