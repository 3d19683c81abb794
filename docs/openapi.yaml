openapi: 3.1.0
info:
  title: Mietfluss
  version: 1.0.0
  license:
    name: MIT
    identifier: MIT
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
  schemas:
    Done:
      type: object
      properties:
        ok:
          type: boolean
          enum:
            - true
      required:
        - ok
    ErrorAnswer:
      type: object
      properties:
        error:
          type: object
          properties:
            code:
              type: string
            message:
              type: string
            fields:
              type: object
              additionalProperties:
                type: string
            resourceId:
              type: string
              pattern: ^[\w-]{1,64}$
              description: "With the code `idempotency_key_reused`: the id of the object that
                the key has created."
          required:
            - code
            - message
      required:
        - error
    ServerInfo:
      type: object
      properties:
        version:
          type: string
        today:
          type: string
          format: date
        signIn:
          type: object
          properties:
            apple:
              type:
                - object
                - "null"
              properties: {}
            google:
              type:
                - object
                - "null"
              properties:
                webClientId:
                  type:
                    - string
                    - "null"
                iosClientId:
                  type:
                    - string
                    - "null"
                androidClientId:
                  type:
                    - string
                    - "null"
              required:
                - webClientId
                - iosClientId
                - androidClientId
          required:
            - apple
            - google
        operator:
          type: object
          properties:
            name:
              type:
                - string
                - "null"
            address:
              type:
                - string
                - "null"
            email:
              type:
                - string
                - "null"
          required:
            - name
            - address
            - email
      required:
        - version
        - today
        - signIn
        - operator
    Session:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/User"
      required:
        - accessToken
        - refreshToken
        - user
    User:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        email:
          type: string
        emailConfirmed:
          type: boolean
        name:
          type:
            - string
            - "null"
        language:
          $ref: "#/components/schemas/Language"
        hasPassword:
          type: boolean
        onboarded:
          type: boolean
        pushToken:
          type:
            - string
            - "null"
        notifyMissingRent:
          type: boolean
        notifyConnection:
          type: boolean
        notifySyncError:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - email
        - emailConfirmed
        - name
        - language
        - hasPassword
        - onboarded
        - pushToken
        - notifyMissingRent
        - notifyConnection
        - notifySyncError
        - createdAt
    Language:
      type: string
      enum:
        - de
        - en
    SignUp:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
          format: email
        password:
          type: string
          minLength: 10
          maxLength: 200
      required:
        - email
        - password
    SignIn:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
          format: email
        password:
          type: string
          minLength: 1
          maxLength: 200
      required:
        - email
        - password
    IdentitySignIn:
      type: object
      properties:
        identityToken:
          type: string
          minLength: 1
          maxLength: 8192
        nonce:
          type: string
          minLength: 1
          maxLength: 8192
      required:
        - identityToken
        - nonce
    RefreshToken:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 8192
      required:
        - refreshToken
    ForgotPassword:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
          format: email
      required:
        - email
    PasswordReset:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
          format: email
        code:
          type: string
          maxLength: 20
        password:
          type: string
          minLength: 10
          maxLength: 200
      required:
        - email
        - code
        - password
    UserChange:
      type: object
      properties:
        name:
          type:
            - string
            - "null"
          maxLength: 80
        language:
          $ref: "#/components/schemas/Language"
        onboarded:
          type: boolean
        pushToken:
          type:
            - string
            - "null"
          maxLength: 512
        notifyMissingRent:
          type: boolean
        notifyConnection:
          type: boolean
        notifySyncError:
          type: boolean
    PasswordChange:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 200
        password:
          type: string
          minLength: 10
          maxLength: 200
      required:
        - currentPassword
        - password
    EmailConfirmation:
      type: object
      properties:
        code:
          type: string
          maxLength: 20
      required:
        - code
    Bank:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        name:
          type: string
        city:
          type:
            - string
            - "null"
        blz:
          type:
            - string
            - "null"
        bic:
          type:
            - string
            - "null"
        sample:
          type: boolean
        unavailable:
          type:
            - string
            - "null"
          enum:
            - needs_pin
            - not_supported
            - null
        customerNumber:
          type:
            - object
            - "null"
          properties:
            hint:
              type: string
            pattern:
              type: string
          required:
            - hint
            - pattern
      required:
        - id
        - name
        - city
        - blz
        - bic
        - sample
        - unavailable
        - customerNumber
    Connection:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        userId:
          type: string
          pattern: ^[\w-]{1,64}$
        bankId:
          type: string
          pattern: ^[\w-]{1,64}$
        bankName:
          type: string
        providerRef:
          type: string
        sample:
          type: boolean
        status:
          $ref: "#/components/schemas/ConnectionStatus"
        consentExpiresAt:
          type: string
          format: date-time
        consentEndsOn:
          type: string
          format: date
        daysLeft:
          type: integer
        lastSyncAt:
          type:
            - string
            - "null"
          format: date-time
        syncing:
          type: boolean
        step:
          $ref: "#/components/schemas/SyncStep"
        findings:
          $ref: "#/components/schemas/Findings"
        problem:
          $ref: "#/components/schemas/ProblemNotice"
      required:
        - id
        - userId
        - bankId
        - bankName
        - providerRef
        - sample
        - status
        - consentExpiresAt
        - consentEndsOn
        - daysLeft
        - lastSyncAt
        - syncing
        - step
        - findings
        - problem
    ConnectionStatus:
      type: string
      enum:
        - active
        - expiring
        - expired
        - error
    SyncStep:
      type: string
      enum:
        - accounts
        - transactions
        - categories
        - done
    Findings:
      type: object
      properties:
        accounts:
          type: integer
        transactions:
          type: integer
        categorised:
          type: integer
        leases:
          type: integer
        loans:
          type: integer
        maintenanceFees:
          type: integer
      required:
        - accounts
        - transactions
        - categorised
        - leases
        - loans
        - maintenanceFees
    ProblemNotice:
      type:
        - object
        - "null"
      properties:
        code:
          $ref: "#/components/schemas/BankProblem"
        message:
          type: string
      required:
        - code
        - message
    BankProblem:
      type: string
      enum:
        - consent_ended
        - rate_limited
        - blocked
        - operator_fault
        - unreachable
        - account_unavailable
        - unreadable
        - too_many_bookings
    ConsentLink:
      type: object
      properties:
        consentUrl:
          type: string
      required:
        - consentUrl
    ConsentStart:
      type: object
      properties:
        redirectUrl:
          type: string
          minLength: 1
          maxLength: 500
        customerNumber:
          type: string
          minLength: 1
          maxLength: 64
        bankId:
          type: string
          pattern: ^[\w-]{1,64}$
      required:
        - redirectUrl
        - bankId
    ConsentFinish:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 200
      required:
        - code
    ConsentRenewal:
      type: object
      properties:
        redirectUrl:
          type: string
          minLength: 1
          maxLength: 500
        customerNumber:
          type: string
          minLength: 1
          maxLength: 64
      required:
        - redirectUrl
    Account:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        userId:
          type: string
          pattern: ^[\w-]{1,64}$
        connectionId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        bankName:
          type:
            - string
            - "null"
        ibanMasked:
          type: string
        name:
          type: string
        currency:
          type: string
        balanceCents:
          type:
            - integer
            - "null"
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        sample:
          type: boolean
        lastSyncAt:
          type:
            - string
            - "null"
          format: date-time
        dataFrom:
          type:
            - string
            - "null"
          format: date
        dataUntil:
          type:
            - string
            - "null"
          format: date
        gaps:
          type: array
          items:
            $ref: "#/components/schemas/DayRange"
        unreadableCount:
          type: integer
        problem:
          $ref: "#/components/schemas/ProblemNotice"
      required:
        - id
        - userId
        - connectionId
        - bankName
        - ibanMasked
        - name
        - currency
        - balanceCents
        - propertyId
        - sample
        - lastSyncAt
        - dataFrom
        - dataUntil
        - gaps
        - unreadableCount
        - problem
    DayRange:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
      required:
        - from
        - to
    AccountChange:
      type: object
      properties:
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
    StatementImport:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        fileName:
          type: string
        format:
          type: string
          enum:
            - csv
            - camt
            - mt940
        accountId:
          type: string
          pattern: ^[\w-]{1,64}$
        accountIds:
          type: array
          items:
            type: string
            pattern: ^[\w-]{1,64}$
        added:
          type: integer
        known:
          type: integer
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - fileName
        - format
        - accountId
        - accountIds
        - added
        - known
        - from
        - to
        - createdAt
    ImportResult:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        fileName:
          type: string
        format:
          type: string
          enum:
            - csv
            - camt
            - mt940
        accountId:
          type: string
          pattern: ^[\w-]{1,64}$
        accountIds:
          type: array
          items:
            type: string
            pattern: ^[\w-]{1,64}$
        added:
          type: integer
        known:
          type: integer
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        findings:
          $ref: "#/components/schemas/Findings"
      required:
        - id
        - fileName
        - format
        - accountId
        - accountIds
        - added
        - known
        - from
        - to
        - createdAt
        - findings
    ImportUndone:
      type: object
      properties:
        removed:
          type: integer
      required:
        - removed
    Property:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        userId:
          type: string
          pattern: ^[\w-]{1,64}$
        name:
          type: string
        street:
          type:
            - string
            - "null"
        postcode:
          type:
            - string
            - "null"
        city:
          type:
            - string
            - "null"
        units:
          type: array
          items:
            type: string
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - userId
        - name
        - street
        - postcode
        - city
        - units
        - createdAt
    PropertyInput:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        street:
          type:
            - string
            - "null"
          maxLength: 120
        postcode:
          type:
            - string
            - "null"
          maxLength: 12
        city:
          type:
            - string
            - "null"
          maxLength: 80
        units:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
          maxItems: 200
      required:
        - name
    PropertyChange:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        street:
          type:
            - string
            - "null"
          maxLength: 120
        postcode:
          type:
            - string
            - "null"
          maxLength: 12
        city:
          type:
            - string
            - "null"
          maxLength: 80
        units:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
          maxItems: 200
        renamedUnits:
          type: array
          items:
            type: object
            properties:
              from:
                type: string
                minLength: 1
                maxLength: 60
              to:
                type: string
                minLength: 1
                maxLength: 60
            required:
              - from
              - to
          maxItems: 200
    AddressAnswered:
      type: object
      properties:
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        homeId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
      required:
        - propertyId
        - homeId
    AddressAnswer:
      type: object
      properties:
        street:
          type: string
          minLength: 1
          maxLength: 120
        use:
          type: string
          enum:
            - property
            - home
      required:
        - street
        - use
    Home:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        street:
          type: string
      required:
        - id
        - street
    Transaction:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        userId:
          type: string
          pattern: ^[\w-]{1,64}$
        accountId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        providerTxId:
          type: string
        bookingDate:
          type: string
          format: date
        amountCents:
          type: integer
        currency:
          type: string
        counterparty:
          type:
            - string
            - "null"
        counterpartyIban:
          type:
            - string
            - "null"
        remittance:
          type: string
        category:
          $ref: "#/components/schemas/Category"
        categorySource:
          type: string
          enum:
            - auto
            - user
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        contractId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        parts:
          type: array
          items:
            $ref: "#/components/schemas/Part"
        splitKnown:
          type: boolean
        repair:
          type: boolean
        toReview:
          type: boolean
        reason:
          $ref: "#/components/schemas/Reason"
        sample:
          type: boolean
      required:
        - id
        - userId
        - accountId
        - providerTxId
        - bookingDate
        - amountCents
        - currency
        - counterparty
        - counterpartyIban
        - remittance
        - category
        - categorySource
        - propertyId
        - contractId
        - parts
        - splitKnown
        - repair
        - toReview
        - reason
        - sample
    Category:
      type: string
      enum:
        - rent
        - utilities
        - maintenance_fee
        - operating_cost
        - interest
        - principal
        - other
        - unassigned
    Part:
      type: object
      properties:
        category:
          $ref: "#/components/schemas/Category"
        amountCents:
          type: integer
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        repair:
          type: boolean
      required:
        - category
        - amountCents
    Reason:
      type: object
      properties:
        category:
          $ref: "#/components/schemas/CategoryReason"
        evidence:
          type:
            - string
            - "null"
        property:
          $ref: "#/components/schemas/PropertyReason"
        split:
          $ref: "#/components/schemas/SplitReason"
      required:
        - category
        - evidence
        - property
        - split
    CategoryReason:
      type: string
      enum:
        - chosen
        - divided
        - entered
        - rule
        - linked
        - contract_iban
        - contract_name
        - contract_text
        - contract_amount
        - contract_return
        - settlement
        - keyword
        - payee
        - purpose_code
        - series
        - letting_account
        - income
        - household
        - own_home
        - own_transfer
        - deposit
        - bank_charge
        - consumer_credit
        - loan_payout
        - purchase
        - dismissed
        - foreign_currency
        - doubtful
        - no_evidence
    PropertyReason:
      type: string
      enum:
        - chosen
        - rule
        - contract
        - address
        - reference
        - account
        - only_property
        - private
        - deleted
        - unknown
    SplitReason:
      type:
        - string
        - "null"
      enum:
        - lease_ratio
        - printed
        - named
        - stored
        - annuity
        - unknown
        - null
    TransactionDetail:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        userId:
          type: string
          pattern: ^[\w-]{1,64}$
        accountId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        providerTxId:
          type: string
        bookingDate:
          type: string
          format: date
        amountCents:
          type: integer
        currency:
          type: string
        counterparty:
          type:
            - string
            - "null"
        counterpartyIban:
          type:
            - string
            - "null"
        remittance:
          type: string
        category:
          $ref: "#/components/schemas/Category"
        categorySource:
          type: string
          enum:
            - auto
            - user
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        contractId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        parts:
          type: array
          items:
            $ref: "#/components/schemas/Part"
        splitKnown:
          type: boolean
        repair:
          type: boolean
        toReview:
          type: boolean
        reason:
          $ref: "#/components/schemas/Reason"
        sample:
          type: boolean
        chosen:
          type: boolean
        ruleId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        similarCount:
          type:
            - integer
            - "null"
      required:
        - id
        - userId
        - accountId
        - providerTxId
        - bookingDate
        - amountCents
        - currency
        - counterparty
        - counterpartyIban
        - remittance
        - category
        - categorySource
        - propertyId
        - contractId
        - parts
        - splitKnown
        - repair
        - toReview
        - reason
        - sample
        - chosen
        - ruleId
        - similarCount
    ManualEntry:
      type: object
      properties:
        bookingDate:
          type: string
          format: date
        amountCents:
          type: integer
          minimum: -1000000000
          maximum: 1000000000
          description: Not zero; negative when money leaves.
        counterparty:
          type: string
          minLength: 1
          maxLength: 140
        remittance:
          type:
            - string
            - "null"
          maxLength: 500
        category:
          $ref: "#/components/schemas/Category"
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        contractId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        repair:
          type: boolean
      required:
        - bookingDate
        - amountCents
        - counterparty
        - category
    TransactionChange:
      type: object
      properties:
        bookingDate:
          type: string
          format: date
        amountCents:
          type: integer
          minimum: -1000000000
          maximum: 1000000000
          description: Not zero; negative when money leaves.
        counterparty:
          type: string
          minLength: 1
          maxLength: 140
        remittance:
          type:
            - string
            - "null"
          maxLength: 500
        category:
          $ref: "#/components/schemas/Category"
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        contractId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        repair:
          type: boolean
        shares:
          type:
            - array
            - "null"
          items:
            $ref: "#/components/schemas/Share"
          minItems: 2
          maxItems: 50
        applyToSimilar:
          type: boolean
        reset:
          type: boolean
    Share:
      type: object
      properties:
        category:
          $ref: "#/components/schemas/Category"
        amountCents:
          type: integer
          minimum: -1000000000
          maximum: 1000000000
          description: Not zero; negative when money leaves.
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        repair:
          type: boolean
      required:
        - category
        - amountCents
        - propertyId
    Rule:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        counterparty:
          type:
            - string
            - "null"
        reference:
          type:
            - string
            - "null"
        incoming:
          type: boolean
        category:
          $ref: "#/components/schemas/Category"
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        contractId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        repair:
          type: boolean
        transactionCount:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - counterparty
        - reference
        - incoming
        - transactionCount
        - createdAt
    Detection:
      type: object
      properties:
        baseRentCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        utilitiesCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        installmentCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        interestCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        principalCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        amountCents:
          type: integer
          minimum: 0
          maximum: 1000000000
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        userId:
          type: string
          pattern: ^[\w-]{1,64}$
        type:
          $ref: "#/components/schemas/ContractType"
        status:
          $ref: "#/components/schemas/ContractStatus"
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        unit:
          type:
            - string
            - "null"
        counterparty:
          type: string
        counterpartyIban:
          type:
            - string
            - "null"
        interestRatePct:
          type:
            - number
            - "null"
        split:
          $ref: "#/components/schemas/LoanSplit"
        intervalMonths:
          type: integer
        terms:
          type: array
          items:
            $ref: "#/components/schemas/Term"
        dueDay:
          type: integer
        graceDays:
          type: integer
        startDate:
          type: string
          format: date
        endDate:
          type:
            - string
            - "null"
          format: date
        sample:
          type: boolean
        transactionIds:
          type: array
          items:
            type: string
            pattern: ^[\w-]{1,64}$
        months:
          type: array
          items:
            type: string
            pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
        address:
          type:
            - string
            - "null"
        question:
          type:
            - string
            - "null"
          enum:
            - home_or_property
            - ended_or_arrears
            - is_it_letting
            - null
      required:
        - baseRentCents
        - utilitiesCents
        - installmentCents
        - interestCents
        - principalCents
        - amountCents
        - id
        - userId
        - type
        - status
        - propertyId
        - unit
        - counterparty
        - counterpartyIban
        - interestRatePct
        - split
        - intervalMonths
        - terms
        - dueDay
        - graceDays
        - startDate
        - endDate
        - transactionIds
        - months
        - address
        - question
    ContractType:
      type: string
      enum:
        - lease
        - loan
        - maintenance_fee
    ContractStatus:
      type: string
      enum:
        - suggested
        - active
        - dismissed
        - ended
    LoanSplit:
      type:
        - string
        - "null"
      enum:
        - printed
        - stored
        - annuity
        - null
    Term:
      type: object
      properties:
        baseRentCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        utilitiesCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        installmentCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        interestCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        principalCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        amountCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        from:
          type: string
          pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
      required:
        - from
    Contract:
      type: object
      properties:
        baseRentCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        utilitiesCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        installmentCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        interestCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        principalCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        amountCents:
          type: integer
          minimum: 0
          maximum: 1000000000
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        userId:
          type: string
          pattern: ^[\w-]{1,64}$
        type:
          $ref: "#/components/schemas/ContractType"
        status:
          $ref: "#/components/schemas/ContractStatus"
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        unit:
          type:
            - string
            - "null"
        counterparty:
          type: string
        counterpartyIban:
          type:
            - string
            - "null"
        interestRatePct:
          type:
            - number
            - "null"
        split:
          $ref: "#/components/schemas/LoanSplit"
        intervalMonths:
          type: integer
        terms:
          type: array
          items:
            $ref: "#/components/schemas/Term"
        dueDay:
          type: integer
        graceDays:
          type: integer
        startDate:
          type: string
          format: date
        endDate:
          type:
            - string
            - "null"
          format: date
        sample:
          type: boolean
      required:
        - baseRentCents
        - utilitiesCents
        - installmentCents
        - interestCents
        - principalCents
        - amountCents
        - id
        - userId
        - type
        - status
        - propertyId
        - unit
        - counterparty
        - counterpartyIban
        - interestRatePct
        - split
        - intervalMonths
        - terms
        - dueDay
        - graceDays
        - startDate
        - endDate
    DetectionIds:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            pattern: ^[\w-]{1,64}$
          minItems: 1
          maxItems: 500
      required:
        - ids
    DetectionChange:
      type: object
      properties:
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
      required:
        - propertyId
    ContractChange:
      type: object
      properties:
        baseRentCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        utilitiesCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        installmentCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        interestCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        principalCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        amountCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        type:
          $ref: "#/components/schemas/ContractType"
        status:
          $ref: "#/components/schemas/ContractStatus"
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        unit:
          type:
            - string
            - "null"
          maxLength: 60
        counterparty:
          type: string
          minLength: 1
          maxLength: 140
        counterpartyIban:
          type:
            - string
            - "null"
          maxLength: 64
        interestRatePct:
          type:
            - number
            - "null"
          minimum: 0
          maximum: 30
        split:
          $ref: "#/components/schemas/LoanSplit"
        intervalMonths:
          type: number
          enum:
            - 1
        terms:
          type: array
          items:
            $ref: "#/components/schemas/Term"
          minItems: 1
          maxItems: 240
        dueDay:
          type: integer
          minimum: 1
          maximum: 28
        graceDays:
          type: integer
          minimum: 0
          maximum: 60
        startDate:
          type: string
          format: date
        endDate:
          type:
            - string
            - "null"
          format: date
    ContractInput:
      type: object
      properties:
        baseRentCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        utilitiesCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        installmentCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        interestCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        principalCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        amountCents:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000000
        type:
          $ref: "#/components/schemas/ContractType"
        status:
          $ref: "#/components/schemas/ContractStatus"
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        unit:
          type:
            - string
            - "null"
          maxLength: 60
        counterparty:
          type: string
          minLength: 1
          maxLength: 140
        counterpartyIban:
          type:
            - string
            - "null"
          maxLength: 64
        interestRatePct:
          type:
            - number
            - "null"
          minimum: 0
          maximum: 30
        split:
          $ref: "#/components/schemas/LoanSplit"
        intervalMonths:
          type: number
          enum:
            - 1
        terms:
          type: array
          items:
            $ref: "#/components/schemas/Term"
          minItems: 1
          maxItems: 240
        dueDay:
          type: integer
          minimum: 1
          maximum: 28
        graceDays:
          type: integer
          minimum: 0
          maximum: 60
        startDate:
          type: string
          format: date
        endDate:
          type:
            - string
            - "null"
          format: date
      required:
        - type
        - counterparty
        - dueDay
        - startDate
    LeaseAccount:
      type: object
      properties:
        contractId:
          type: string
          pattern: ^[\w-]{1,64}$
        periods:
          type: array
          items:
            $ref: "#/components/schemas/RentPeriod"
        dueCents:
          type: integer
        paidCents:
          type: integer
        arrearsCents:
          type: integer
        creditCents:
          type: integer
      required:
        - contractId
        - periods
        - dueCents
        - paidCents
        - arrearsCents
        - creditCents
    RentPeriod:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        contractId:
          type: string
          pattern: ^[\w-]{1,64}$
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        tenant:
          type: string
        unit:
          type:
            - string
            - "null"
        month:
          type: string
          pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
        dueDate:
          type: string
          format: date
        deadline:
          type: string
          format: date
        expectedCents:
          type: integer
        paidCents:
          type: integer
        status:
          $ref: "#/components/schemas/RentStatus"
        arrearsCents:
          type: integer
        dataFrom:
          type:
            - string
            - "null"
          format: date
        dataUntil:
          type:
            - string
            - "null"
          format: date
        transactionIds:
          type: array
          items:
            type: string
            pattern: ^[\w-]{1,64}$
        payments:
          type: array
          items:
            $ref: "#/components/schemas/RentPayment"
        manual:
          type: boolean
      required:
        - id
        - contractId
        - propertyId
        - tenant
        - unit
        - month
        - dueDate
        - deadline
        - expectedCents
        - paidCents
        - status
        - arrearsCents
        - dataFrom
        - dataUntil
        - transactionIds
        - payments
        - manual
    RentStatus:
      type: string
      enum:
        - overdue
        - partial
        - expected
        - paid
    RentPayment:
      type: object
      properties:
        transactionId:
          type: string
          pattern: ^[\w-]{1,64}$
        bookingDate:
          type: string
          format: date
        counterparty:
          type:
            - string
            - "null"
        remittance:
          type: string
        amountCents:
          type: integer
        linked:
          type: boolean
      required:
        - transactionId
        - bookingDate
        - counterparty
        - remittance
        - amountCents
        - linked
    RentBoard:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RentPeriod"
        nextCursor:
          type:
            - string
            - "null"
        summary:
          $ref: "#/components/schemas/RentSummary"
        byProperty:
          type: object
          additionalProperties:
            $ref: "#/components/schemas/RentSummary"
        earlierOpen:
          type: array
          items:
            $ref: "#/components/schemas/RentPeriod"
      required:
        - items
        - nextCursor
        - summary
        - byProperty
        - earlierOpen
    RentSummary:
      type: object
      properties:
        expectedCents:
          type: integer
        paidCents:
          type: integer
        counts:
          type: object
          properties:
            overdue:
              type: integer
            partial:
              type: integer
            expected:
              type: integer
            paid:
              type: integer
      required:
        - expectedCents
        - paidCents
        - counts
    RentPeriodChange:
      type: object
      properties:
        manual:
          type: boolean
        transactionIds:
          type: array
          items:
            type: string
            pattern: ^[\w-]{1,64}$
          maxItems: 50
    RentCandidate:
      type: object
      properties:
        transactionId:
          type: string
          pattern: ^[\w-]{1,64}$
        bookingDate:
          type: string
          format: date
        counterparty:
          type:
            - string
            - "null"
        remittance:
          type: string
        amountCents:
          type: integer
        linked:
          type: boolean
        likely:
          type: boolean
        paysMonths:
          type: array
          items:
            type: string
            pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
        linkedPeriod:
          type:
            - object
            - "null"
          properties:
            id:
              type: string
              pattern: ^[\w-]{1,64}$
            transactionIds:
              type: array
              items:
                type: string
                pattern: ^[\w-]{1,64}$
          required:
            - id
            - transactionIds
      required:
        - transactionId
        - bookingDate
        - counterparty
        - remittance
        - amountCents
        - linked
        - likely
        - paysMonths
        - linkedPeriod
    CashFlow:
      type: object
      properties:
        incomeCents:
          type: integer
        expensesCents:
          type: integer
        netCents:
          type: integer
        byCategory:
          type: object
          properties:
            rent:
              type: integer
            utilities:
              type: integer
            maintenance_fee:
              type: integer
            operating_cost:
              type: integer
            interest:
              type: integer
            principal:
              type: integer
            other:
              type: integer
            unassigned:
              type: integer
        incomeByCategory:
          type: object
          properties:
            rent:
              type: integer
            utilities:
              type: integer
            maintenance_fee:
              type: integer
            operating_cost:
              type: integer
            interest:
              type: integer
            principal:
              type: integer
            other:
              type: integer
            unassigned:
              type: integer
        unsplitLoanCents:
          type: integer
        unsplitLoanIncomeCents:
          type: integer
        count:
          type: integer
        month:
          type: string
          pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
        months:
          type: array
          items:
            type: object
            properties:
              incomeCents:
                type: integer
              expensesCents:
                type: integer
              netCents:
                type: integer
              byCategory:
                type: object
                properties:
                  rent:
                    type: integer
                  utilities:
                    type: integer
                  maintenance_fee:
                    type: integer
                  operating_cost:
                    type: integer
                  interest:
                    type: integer
                  principal:
                    type: integer
                  other:
                    type: integer
                  unassigned:
                    type: integer
              incomeByCategory:
                type: object
                properties:
                  rent:
                    type: integer
                  utilities:
                    type: integer
                  maintenance_fee:
                    type: integer
                  operating_cost:
                    type: integer
                  interest:
                    type: integer
                  principal:
                    type: integer
                  other:
                    type: integer
                  unassigned:
                    type: integer
              unsplitLoanCents:
                type: integer
              unsplitLoanIncomeCents:
                type: integer
              count:
                type: integer
              month:
                type: string
                pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
            required:
              - incomeCents
              - expensesCents
              - netCents
              - byCategory
              - incomeByCategory
              - unsplitLoanCents
              - unsplitLoanIncomeCents
              - count
              - month
        properties:
          type: array
          items:
            type: object
            properties:
              incomeCents:
                type: integer
              expensesCents:
                type: integer
              netCents:
                type: integer
              byCategory:
                type: object
                properties:
                  rent:
                    type: integer
                  utilities:
                    type: integer
                  maintenance_fee:
                    type: integer
                  operating_cost:
                    type: integer
                  interest:
                    type: integer
                  principal:
                    type: integer
                  other:
                    type: integer
                  unassigned:
                    type: integer
              incomeByCategory:
                type: object
                properties:
                  rent:
                    type: integer
                  utilities:
                    type: integer
                  maintenance_fee:
                    type: integer
                  operating_cost:
                    type: integer
                  interest:
                    type: integer
                  principal:
                    type: integer
                  other:
                    type: integer
                  unassigned:
                    type: integer
              unsplitLoanCents:
                type: integer
              unsplitLoanIncomeCents:
                type: integer
              count:
                type: integer
              propertyId:
                type: string
                pattern: ^[\w-]{1,64}$
            required:
              - incomeCents
              - expensesCents
              - netCents
              - byCategory
              - incomeByCategory
              - unsplitLoanCents
              - unsplitLoanIncomeCents
              - count
              - propertyId
        withoutProperty:
          $ref: "#/components/schemas/Totals"
        toReviewCount:
          type: integer
        otherCurrencies:
          type: array
          items:
            type: string
        sample:
          type: boolean
      required:
        - incomeCents
        - expensesCents
        - netCents
        - byCategory
        - incomeByCategory
        - unsplitLoanCents
        - unsplitLoanIncomeCents
        - count
        - month
        - months
        - properties
        - withoutProperty
        - toReviewCount
        - otherCurrencies
        - sample
    Totals:
      type: object
      properties:
        incomeCents:
          type: integer
        expensesCents:
          type: integer
        netCents:
          type: integer
        byCategory:
          type: object
          properties:
            rent:
              type: integer
            utilities:
              type: integer
            maintenance_fee:
              type: integer
            operating_cost:
              type: integer
            interest:
              type: integer
            principal:
              type: integer
            other:
              type: integer
            unassigned:
              type: integer
        incomeByCategory:
          type: object
          properties:
            rent:
              type: integer
            utilities:
              type: integer
            maintenance_fee:
              type: integer
            operating_cost:
              type: integer
            interest:
              type: integer
            principal:
              type: integer
            other:
              type: integer
            unassigned:
              type: integer
        unsplitLoanCents:
          type: integer
        unsplitLoanIncomeCents:
          type: integer
        count:
          type: integer
      required:
        - incomeCents
        - expensesCents
        - netCents
        - byCategory
        - incomeByCategory
        - unsplitLoanCents
        - unsplitLoanIncomeCents
        - count
    YearlyReport:
      type: object
      properties:
        year:
          type: integer
        propertyId:
          type:
            - string
            - "null"
          pattern: ^[\w-]{1,64}$
        incomeCents:
          type: integer
        expensesCents:
          type: integer
        surplusCents:
          type: integer
        groups:
          type: array
          items:
            type: object
            properties:
              group:
                $ref: "#/components/schemas/ReportGroup"
              section:
                $ref: "#/components/schemas/ReportSection"
              totalCents:
                type: integer
              lines:
                type: array
                items:
                  $ref: "#/components/schemas/ReportLine"
            required:
              - group
              - section
              - totalCents
              - lines
        properties:
          type: array
          items:
            type: object
            properties:
              propertyId:
                type: string
                pattern: ^[\w-]{1,64}$
              name:
                type: string
              incomeCents:
                type: integer
              expensesCents:
                type: integer
              surplusCents:
                type: integer
            required:
              - propertyId
              - name
              - incomeCents
              - expensesCents
              - surplusCents
        movedIn:
          type: array
          items:
            $ref: "#/components/schemas/ReportLine"
        movedOut:
          type: array
          items:
            $ref: "#/components/schemas/ReportLine"
        reconciliation:
          type: object
          properties:
            apartCents:
              type: integer
            movedInCents:
              type: integer
            movedOutCents:
              type: integer
            cashFlowCents:
              type: integer
          required:
            - apartCents
            - movedInCents
            - movedOutCents
            - cashFlowCents
        monthsWithoutData:
          type: array
          items:
            type: string
            pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
        estimatedInterestCents:
          type: integer
        unsplitRentCents:
          type: integer
        toReview:
          type: object
          properties:
            count:
              type: integer
            netCents:
              type: integer
          required:
            - count
            - netCents
        sample:
          type: boolean
      required:
        - year
        - propertyId
        - incomeCents
        - expensesCents
        - surplusCents
        - groups
        - properties
        - movedIn
        - movedOut
        - reconciliation
        - monthsWithoutData
        - estimatedInterestCents
        - unsplitRentCents
        - toReview
        - sample
    ReportGroup:
      type: string
      enum:
        - base_rent
        - utilities
        - interest
        - repairs
        - operating_costs
        - maintenance_fees
        - principal
        - unsplit_loan
        - other
        - unassigned
    ReportSection:
      type: string
      enum:
        - income
        - expenses
        - apart
    ReportLine:
      type: object
      properties:
        transactionId:
          type: string
          pattern: ^[\w-]{1,64}$
        bookingDate:
          type: string
          format: date
        counterparty:
          type:
            - string
            - "null"
        remittance:
          type: string
        propertyId:
          type: string
          pattern: ^[\w-]{1,64}$
        group:
          $ref: "#/components/schemas/ReportGroup"
        amountCents:
          type: integer
        taxYear:
          type: integer
        estimated:
          type: boolean
        sample:
          type: boolean
      required:
        - transactionId
        - bookingDate
        - counterparty
        - remittance
        - propertyId
        - group
        - amountCents
        - taxYear
        - estimated
        - sample
    AlertInbox:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Alert"
        nextCursor:
          type:
            - string
            - "null"
        unreadCount:
          type: integer
      required:
        - items
        - nextCursor
        - unreadCount
    Alert:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,64}$
        userId:
          type: string
          pattern: ^[\w-]{1,64}$
        type:
          $ref: "#/components/schemas/AlertType"
        refId:
          type: string
          pattern: ^[\w-]{1,64}$
        month:
          type:
            - string
            - "null"
          pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
        title:
          type: string
        message:
          type: string
        createdAt:
          type: string
          format: date-time
        readAt:
          type:
            - string
            - "null"
          format: date-time
        settled:
          type: boolean
      required:
        - id
        - userId
        - type
        - refId
        - month
        - title
        - message
        - createdAt
        - readAt
        - settled
    AlertType:
      type: string
      enum:
        - missing_rent
        - connection_renewal
        - sync_error
    AlertChange:
      type: object
      properties:
        read:
          type: boolean
      required:
        - read
  parameters: {}
paths:
  /health:
    get:
      operationId: health
      summary: Answers once the server is ready
      tags:
        - health
      security: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /info:
    get:
      operationId: serverInfo
      summary: The day, sign-in providers and operator
      tags:
        - info
      security: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ServerInfo"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an owner
      tags:
        - auth
      security: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignUp"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /auth/login:
    post:
      operationId: signIn
      summary: Signs in with a password
      tags:
        - auth
      security: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignIn"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /auth/nonce:
    post:
      operationId: signInNonce
      summary: A single-use nonce for Apple or Google
      tags:
        - auth
      security: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  nonce:
                    type: string
                required:
                  - nonce
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /auth/apple:
    post:
      operationId: signInWithApple
      summary: Signs in with Apple
      tags:
        - auth
      security: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/IdentitySignIn"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Signs in with Google
      tags:
        - auth
      security: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/IdentitySignIn"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /auth/refresh:
    post:
      operationId: refresh
      summary: Rotates the tokens
      tags:
        - auth
      security: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshToken"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /auth/logout:
    post:
      operationId: signOut
      summary: Ends a sign-in
      tags:
        - auth
      security: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshToken"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /auth/forgot-password:
    post:
      operationId: forgotPassword
      summary: Mails a reset code
      tags:
        - auth
      security: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ForgotPassword"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Sets a password by code
      tags:
        - auth
      security: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordReset"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /account:
    get:
      operationId: getUser
      summary: The signed-in owner
      tags:
        - account
      security:
        - accessToken: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    post:
      operationId: changeUser
      summary: Changes the profile and alert toggles
      tags:
        - account
      security:
        - accessToken: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    delete:
      operationId: deleteUser
      summary: Revokes all consents and deletes all data
      tags:
        - account
      security:
        - accessToken: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /account/password:
    post:
      operationId: changePassword
      summary: Changes the password and ends other sign-ins
      tags:
        - account
      security:
        - accessToken: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /account/email-code:
    post:
      operationId: sendEmailCode
      summary: Mails a confirmation code
      tags:
        - account
      security:
        - accessToken: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /account/confirm-email:
    post:
      operationId: confirmEmail
      summary: Confirms the address
      tags:
        - account
      security:
        - accessToken: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailConfirmation"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /export:
    get:
      operationId: exportData
      summary: All of the owner's data
      tags:
        - export
      security:
        - accessToken: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: string
                format: binary
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /banks:
    get:
      operationId: listBanks
      summary: Finds banks by name, BLZ, BIC or IBAN
      tags:
        - banks
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
        - schema:
            type: string
            maxLength: 100
            default: ""
          required: false
          name: query
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Bank"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /connections:
    get:
      operationId: listConnections
      summary: Lists connections
      tags:
        - connections
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Connection"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    post:
      operationId: startConsent
      summary: Starts a consent
      tags:
        - connections
      security:
        - accessToken: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConsentStart"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConsentLink"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /connections/finish:
    post:
      operationId: finishConsent
      summary: Finishes a consent and starts a sync
      tags:
        - connections
      security:
        - accessToken: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConsentFinish"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Connection"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /connections/{id}/renew:
    post:
      operationId: renewConnection
      summary: Starts a renewal
      tags:
        - connections
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConsentRenewal"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConsentLink"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /connections/{id}/sync:
    post:
      operationId: syncConnection
      summary: Starts a sync
      tags:
        - connections
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Connection"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /connections/{id}:
    delete:
      operationId: removeConnection
      summary: Revokes and removes a connection
      tags:
        - connections
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
        - schema:
            type: string
            enum:
              - keep
              - delete
            default: keep
          required: false
          name: transactions
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /sample:
    delete:
      operationId: removeSample
      summary: Removes the sample banks with all that came from them
      tags:
        - sample
      security:
        - accessToken: []
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /accounts:
    get:
      operationId: listAccounts
      summary: Lists bank accounts
      tags:
        - accounts
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Account"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /accounts/{id}:
    post:
      operationId: changeAccount
      summary: Sets an account's property
      tags:
        - accounts
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AccountChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    delete:
      operationId: deleteAccount
      summary: Deletes an unconnected account and its bookings
      tags:
        - accounts
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /statements:
    get:
      operationId: listImports
      summary: Lists imports, newest first
      tags:
        - statements
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/StatementImport"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    post:
      operationId: importStatement
      summary: Imports a statement file
      tags:
        - statements
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^([!#-~]{1,255}|"[!#-~]{1,255}")$
            description: Makes the request safe to repeat for seven days. Up to 255 visible
              ASCII characters, such as a UUID, optionally in double quotes.
          required: false
          description: Makes the request safe to repeat for seven days. Up to 255 visible
            ASCII characters, such as a UUID, optionally in double quotes.
          name: Idempotency-Key
          in: header
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                iban:
                  type: string
                  maxLength: 64
                accountId:
                  type: string
                  pattern: ^[\w-]{1,64}$
                file:
                  type: string
                  format: binary
              required:
                - file
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportResult"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /statements/{id}:
    delete:
      operationId: undoImport
      summary: Undoes an import
      tags:
        - statements
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportUndone"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /properties:
    get:
      operationId: listProperties
      summary: Lists properties
      tags:
        - properties
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Property"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    post:
      operationId: createProperty
      summary: Creates a property
      tags:
        - properties
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^([!#-~]{1,255}|"[!#-~]{1,255}")$
            description: Makes the request safe to repeat for seven days. Up to 255 visible
              ASCII characters, such as a UUID, optionally in double quotes.
          required: false
          description: Makes the request safe to repeat for seven days. Up to 255 visible
            ASCII characters, such as a UUID, optionally in double quotes.
          name: Idempotency-Key
          in: header
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PropertyInput"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Property"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /properties/{id}:
    post:
      operationId: changeProperty
      summary: Changes a property
      tags:
        - properties
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PropertyChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Property"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    delete:
      operationId: deleteProperty
      summary: Deletes a property and unassigns what it had
      tags:
        - properties
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /addresses:
    post:
      operationId: answerAddress
      summary: Makes a found address a property or the owner's home
      tags:
        - addresses
      security:
        - accessToken: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AddressAnswer"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AddressAnswered"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /homes:
    get:
      operationId: listHomes
      summary: Lists the owner's own addresses
      tags:
        - homes
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Home"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /homes/{id}:
    delete:
      operationId: deleteHome
      summary: Takes back "my own home"
      tags:
        - homes
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /transactions:
    get:
      operationId: listTransactions
      summary: Lists transactions, newest first
      tags:
        - transactions
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
        - schema:
            type: string
            pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
          required: false
          name: month
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: false
          name: propertyId
          in: query
        - schema:
            $ref: "#/components/schemas/Category"
          required: false
          name: category
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: false
          name: accountId
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: false
          name: contractId
          in: query
        - schema:
            type: string
            enum:
              - income
              - expenses
          required: false
          name: flow
          in: query
        - schema:
            type: string
            enum:
              - "true"
          required: false
          name: toReview
          in: query
        - schema:
            type: string
            enum:
              - "true"
              - "false"
          required: false
          name: splitKnown
          in: query
        - schema:
            type: string
            maxLength: 100
          required: false
          name: search
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Transaction"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    post:
      operationId: createTransaction
      summary: Enters a payment by hand
      tags:
        - transactions
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^([!#-~]{1,255}|"[!#-~]{1,255}")$
            description: Makes the request safe to repeat for seven days. Up to 255 visible
              ASCII characters, such as a UUID, optionally in double quotes.
          required: false
          description: Makes the request safe to repeat for seven days. Up to 255 visible
            ASCII characters, such as a UUID, optionally in double quotes.
          name: Idempotency-Key
          in: header
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ManualEntry"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TransactionDetail"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /transactions/{id}:
    get:
      operationId: getTransaction
      summary: One transaction
      tags:
        - transactions
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TransactionDetail"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    post:
      operationId: changeTransaction
      summary: Corrects or divides a transaction
      tags:
        - transactions
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TransactionChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TransactionDetail"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    delete:
      operationId: deleteTransaction
      summary: Deletes an entry by hand
      tags:
        - transactions
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /rules:
    get:
      operationId: listRules
      summary: Lists the owner's rules
      tags:
        - rules
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Rule"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /rules/{id}:
    delete:
      operationId: deleteRule
      summary: Deletes a rule
      tags:
        - rules
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /detections:
    get:
      operationId: listDetections
      summary: Lists suggested or dismissed contracts
      tags:
        - detections
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
        - schema:
            type: string
            enum:
              - suggested
              - dismissed
            default: suggested
          required: false
          name: status
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Detection"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    post:
      operationId: acceptDetections
      summary: Accepts several suggestions as they are
      tags:
        - detections
      security:
        - accessToken: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DetectionIds"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Contract"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /detections/{id}:
    post:
      operationId: changeDetection
      summary: Assigns a suggestion to a property
      tags:
        - detections
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DetectionChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Detection"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /detections/{id}/accept:
    post:
      operationId: acceptDetection
      summary: Accepts a suggestion
      tags:
        - detections
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
        - schema:
            type: string
            pattern: ^([!#-~]{1,255}|"[!#-~]{1,255}")$
            description: Makes the request safe to repeat for seven days. Up to 255 visible
              ASCII characters, such as a UUID, optionally in double quotes.
          required: false
          description: Makes the request safe to repeat for seven days. Up to 255 visible
            ASCII characters, such as a UUID, optionally in double quotes.
          name: Idempotency-Key
          in: header
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContractChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contract"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /detections/{id}/dismiss:
    post:
      operationId: dismissDetection
      summary: Dismisses a suggestion
      tags:
        - detections
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /detections/{id}/restore:
    post:
      operationId: restoreDetection
      summary: Undoes a dismissal
      tags:
        - detections
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /proposals:
    get:
      operationId: listProposals
      summary: Lists proposed changes to contracts
      tags:
        - proposals
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      oneOf:
                        - type: object
                          properties:
                            id:
                              type: string
                              pattern: ^[\w-]{1,64}$
                            contractId:
                              type: string
                              pattern: ^[\w-]{1,64}$
                            contractType:
                              $ref: "#/components/schemas/ContractType"
                            counterparty:
                              type: string
                            kind:
                              type: string
                              enum:
                                - amount
                            term:
                              $ref: "#/components/schemas/Term"
                            previousCents:
                              type: integer
                              minimum: 0
                              maximum: 1000000000
                            amountCents:
                              type: integer
                              minimum: 0
                              maximum: 1000000000
                          required:
                            - id
                            - contractId
                            - contractType
                            - counterparty
                            - kind
                            - term
                            - previousCents
                            - amountCents
                        - type: object
                          properties:
                            id:
                              type: string
                              pattern: ^[\w-]{1,64}$
                            contractId:
                              type: string
                              pattern: ^[\w-]{1,64}$
                            contractType:
                              $ref: "#/components/schemas/ContractType"
                            counterparty:
                              type: string
                            kind:
                              type: string
                              enum:
                                - end
                            endDate:
                              type: string
                              format: date
                          required:
                            - id
                            - contractId
                            - contractType
                            - counterparty
                            - kind
                            - endDate
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /proposals/{id}/accept:
    post:
      operationId: acceptProposal
      summary: Applies a proposed change
      tags:
        - proposals
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contract"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /proposals/{id}/dismiss:
    post:
      operationId: dismissProposal
      summary: Declines a proposed change
      tags:
        - proposals
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /contracts:
    get:
      operationId: listContracts
      summary: Lists active and ended contracts
      tags:
        - contracts
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: false
          name: propertyId
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Contract"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    post:
      operationId: createContract
      summary: Creates a contract
      tags:
        - contracts
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^([!#-~]{1,255}|"[!#-~]{1,255}")$
            description: Makes the request safe to repeat for seven days. Up to 255 visible
              ASCII characters, such as a UUID, optionally in double quotes.
          required: false
          description: Makes the request safe to repeat for seven days. Up to 255 visible
            ASCII characters, such as a UUID, optionally in double quotes.
          name: Idempotency-Key
          in: header
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContractInput"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contract"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /contracts/{id}:
    post:
      operationId: changeContract
      summary: Changes or ends a contract
      tags:
        - contracts
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContractChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contract"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    delete:
      operationId: deleteContract
      summary: Deletes a contract
      tags:
        - contracts
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /contracts/{id}/account:
    get:
      operationId: getLeaseAccount
      summary: A lease's dues and payments by month
      tags:
        - contracts
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaseAccount"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /rent-periods:
    get:
      operationId: getRentBoard
      summary: A month's rent, most urgent first
      tags:
        - rent-periods
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
        - schema:
            type: string
            pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
          required: false
          name: month
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RentBoard"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /rent-periods/{id}:
    post:
      operationId: changeRentPeriod
      summary: Marks rent as paid, or links transactions
      tags:
        - rent-periods
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RentPeriodChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RentPeriod"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /rent-periods/{id}/candidates:
    get:
      operationId: listRentCandidates
      summary: Transactions to link, likely ones first
      tags:
        - rent-periods
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/RentCandidate"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /cash-flow:
    get:
      operationId: getCashFlow
      summary: A month's cash flow and the twelve months up to it
      tags:
        - cash-flow
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
          required: false
          name: month
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: false
          name: propertyId
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CashFlow"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /reports/{year}:
    get:
      operationId: getReport
      summary: The yearly report
      tags:
        - reports
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1901
            maximum: 2198
          required: true
          name: year
          in: path
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: false
          name: propertyId
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/YearlyReport"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /reports/{year}/pdf:
    get:
      operationId: getReportPdf
      summary: The yearly report as a PDF
      tags:
        - reports
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1901
            maximum: 2198
          required: true
          name: year
          in: path
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: false
          name: propertyId
          in: query
      responses:
        "200":
          description: Done
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /reports/{year}/csv:
    get:
      operationId: getReportCsv
      summary: The yearly report for a spreadsheet
      tags:
        - reports
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1901
            maximum: 2198
          required: true
          name: year
          in: path
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: false
          name: propertyId
          in: query
      responses:
        "200":
          description: Done
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /alerts:
    get:
      operationId: listAlerts
      summary: The inbox, newest first
      tags:
        - alerts
      security:
        - accessToken: []
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          required: false
          name: cursor
          in: query
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AlertInbox"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
    post:
      operationId: changeAlerts
      summary: Marks all alerts as read
      tags:
        - alerts
      security:
        - accessToken: []
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AlertChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Done"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
  /alerts/{id}:
    post:
      operationId: changeAlert
      summary: Marks an alert as read
      tags:
        - alerts
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,64}$
          required: true
          name: id
          in: path
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AlertChange"
      responses:
        "200":
          description: Done
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Alert"
        default:
          description: Refused or failed
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorAnswer"
webhooks: {}
