version: "2"
run:
  build-tags: [externaldata, faults]
linters:
  enable: [bodyclose, depguard, errorlint, nilerr, revive, rowserrcheck, unconvert]
  settings:
    depguard:
      rules:
        production:
          files: ["**/cmd/**", "**/internal/**", "!**/apitest/**", "!$test"]
          deny:
            - { pkg: vanfolk/server/dev, desc: Production code never imports the dev entry. }
            - { pkg: vanfolk/server/internal/apitest, desc: apitest is for tests. }
        services:
          files: ["**/internal/services/**", "!$test"]
          deny:
            - { pkg: vanfolk/server/internal/routes, desc: Routes depend on services. }
            - { pkg: github.com/gin-gonic/gin, desc: Only routes know about HTTP. }
        models:
          files: ["**/internal/models/**"]
          deny:
            - { pkg: vanfolk/server/internal/services, desc: Services depend on models. }
            - { pkg: vanfolk/server/internal/routes, desc: Routes depend on models. }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
